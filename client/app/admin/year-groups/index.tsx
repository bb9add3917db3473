export { YearGroupsScreen as default } from "@/components/screens/admin/settings/YearGroupsScreen";
