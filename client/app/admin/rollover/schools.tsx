export { RolloverSchoolsScreen as default } from "@/components/screens/admin/rollover/RolloverSchoolsScreen";
