export { YearGroupFormScreen as default } from "@/components/screens/admin/settings/YearGroupFormScreen";
