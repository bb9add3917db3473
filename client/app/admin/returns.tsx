export { AdminReturnsScreen as default } from "@/components/screens/admin/orders/AdminReturnsScreen";
