export { LinkPupilScreen as default } from "@/components/screens/admin/people/LinkScreens";
