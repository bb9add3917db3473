export { EditAccountScreen as default } from "@/components/screens/admin/people/AccountFormScreens";
