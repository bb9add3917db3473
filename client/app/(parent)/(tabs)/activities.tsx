export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { ActivitiesScreen as default } from "@/components/screens/parent/activities/ActivitiesScreen";
