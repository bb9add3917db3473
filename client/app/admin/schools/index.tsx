export { SchoolsScreen as default } from "@/components/screens/admin/settings/SchoolsScreen";
