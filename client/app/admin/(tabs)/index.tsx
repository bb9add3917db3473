export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { OverviewScreen as default } from "@/components/screens/admin/overview/OverviewScreen";
