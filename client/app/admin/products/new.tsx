export { NewProductScreen as default } from "@/components/screens/admin/products/ProductFormScreen";
