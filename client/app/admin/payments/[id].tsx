export { AdminPaymentScreen as default } from "@/components/screens/admin/orders/AdminPaymentScreen";
