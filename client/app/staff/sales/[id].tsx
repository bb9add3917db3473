export { SaleDetailScreen as default } from "@/components/screens/staff/sales/SaleDetailScreen";
