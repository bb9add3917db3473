export { LinkParentScreen as default } from "@/components/screens/admin/people/LinkScreens";
