export { AdminOrderScreen as default } from "@/components/screens/admin/orders/AdminOrderScreen";
