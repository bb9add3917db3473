export { AdminOrdersScreen as default } from "@/components/screens/admin/orders/AdminOrdersScreen";
