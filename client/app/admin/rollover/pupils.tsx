export { RolloverPupilsScreen as default } from "@/components/screens/admin/rollover/RolloverPupilsScreen";
