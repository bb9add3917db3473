export { ProductScreen as default } from "@/components/screens/parent/shop/ProductScreen";
