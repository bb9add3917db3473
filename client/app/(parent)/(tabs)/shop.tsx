export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { ShopScreen as default } from "@/components/screens/parent/shop/ShopScreen";
