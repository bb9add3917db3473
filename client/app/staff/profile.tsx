export { ProfileScreen as default } from "@/components/screens/account/ProfileScreen";
