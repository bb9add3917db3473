export { ChangePasswordScreen as default } from "@/components/screens/account/ChangePasswordScreen";
