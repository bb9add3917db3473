export { SuppliersScreen as default } from "@/components/screens/admin/settings/SuppliersScreen";
