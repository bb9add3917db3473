export { LicenceCodeImportScreen as default } from "@/components/screens/admin/imports/LicenceCodeImportScreen";
