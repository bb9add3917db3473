export { PasswordLinkScreen as default } from "@/components/screens/auth/PasswordLinkScreen";
