export { SalesScreen as default } from "@/components/screens/staff/sales/SalesScreen";
