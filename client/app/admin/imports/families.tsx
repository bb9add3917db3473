export { FamilyImportScreen as default } from "@/components/screens/admin/imports/FamilyImportScreen";
