export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { AccountScreen as default } from "@/components/screens/account/AccountScreen";
