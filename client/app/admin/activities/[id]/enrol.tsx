export { EnrolPupilScreen as default } from "@/components/screens/admin/activities/EnrolPupilScreen";
