export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { OrdersScreen as default } from "@/components/screens/parent/orders/OrdersScreen";
