export { YearGroupOrderScreen as default } from "@/components/screens/admin/settings/YearGroupOrderScreen";
