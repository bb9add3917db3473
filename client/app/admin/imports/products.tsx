export { ProductImportScreen as default } from "@/components/screens/admin/imports/ProductImportScreen";
