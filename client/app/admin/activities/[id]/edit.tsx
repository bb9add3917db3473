export { EditActivityScreen as default } from "@/components/screens/admin/activities/EditActivityScreen";
