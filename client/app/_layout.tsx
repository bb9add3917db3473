export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { RootNavigator as default } from "@/components/navigation/RootNavigator";
