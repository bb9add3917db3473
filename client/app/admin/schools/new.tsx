export { NewSchoolScreen as default } from "@/components/screens/admin/settings/SchoolFormScreen";
