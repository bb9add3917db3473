export { EditSupplierScreen as default } from "@/components/screens/admin/settings/SupplierFormScreen";
