export { AdminProductScreen as default } from "@/components/screens/admin/products/AdminProductScreen";
