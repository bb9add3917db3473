export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { PeopleScreen as default } from "@/components/screens/admin/people/PeopleScreen";
