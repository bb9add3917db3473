export { RolloverScreen as default } from "@/components/screens/admin/rollover/RolloverScreen";
