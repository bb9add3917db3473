export { BarcodeFormScreen as default } from "@/components/screens/admin/products/BarcodeFormScreen";
