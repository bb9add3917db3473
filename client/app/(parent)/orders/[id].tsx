export { OrderDetailScreen as default } from "@/components/screens/parent/orders/OrderDetailScreen";
