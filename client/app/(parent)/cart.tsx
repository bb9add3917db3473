export { CartScreen as default } from "@/components/screens/parent/cart/CartScreen";
