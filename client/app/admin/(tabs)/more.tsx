export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { MoreScreen as default } from "@/components/screens/admin/settings/MoreScreen";
