export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { AdminActivitiesScreen as default } from "@/components/screens/admin/activities/AdminActivitiesScreen";
