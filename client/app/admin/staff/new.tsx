export { NewStaffUserScreen as default } from "@/components/screens/admin/people/AccountFormScreens";
