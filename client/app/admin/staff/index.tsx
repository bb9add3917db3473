export { StaffScreen as default } from "@/components/screens/admin/settings/StaffScreen";
