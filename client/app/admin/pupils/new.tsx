export { NewPupilScreen as default } from "@/components/screens/admin/people/PupilFormScreen";
