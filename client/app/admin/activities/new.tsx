export { NewActivityScreen as default } from "@/components/screens/admin/activities/NewActivityScreen";
