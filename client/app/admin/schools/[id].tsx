export { EditSchoolScreen as default } from "@/components/screens/admin/settings/SchoolFormScreen";
