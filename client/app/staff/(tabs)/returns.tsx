export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { ReturnsInboxScreen as default } from "@/components/screens/staff/returns/ReturnsInboxScreen";
