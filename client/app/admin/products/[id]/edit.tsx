export { EditProductScreen as default } from "@/components/screens/admin/products/ProductFormScreen";
