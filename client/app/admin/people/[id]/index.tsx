export { AdminAccountScreen as default } from "@/components/screens/admin/people/AdminAccountScreen";
