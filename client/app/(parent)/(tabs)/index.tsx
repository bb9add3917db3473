export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { HomeScreen as default } from "@/components/screens/parent/home/HomeScreen";
