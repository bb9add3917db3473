export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { CounterSaleScreen as default } from "@/components/screens/staff/counterSale/CounterSaleScreen";
