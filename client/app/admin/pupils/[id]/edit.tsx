export { EditPupilScreen as default } from "@/components/screens/admin/people/PupilFormScreen";
