export { NewParentScreen as default } from "@/components/screens/admin/people/AccountFormScreens";
