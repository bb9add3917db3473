export { AdminPupilScreen as default } from "@/components/screens/admin/people/AdminPupilScreen";
