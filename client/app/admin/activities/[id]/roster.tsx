export { RosterScreen as default } from "@/components/screens/admin/activities/RosterScreen";
