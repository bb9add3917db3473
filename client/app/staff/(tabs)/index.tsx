export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { StockScreen as default } from "@/components/screens/staff/stock/StockScreen";
