export { NewSupplierScreen as default } from "@/components/screens/admin/settings/SupplierFormScreen";
