export { AdminActivityScreen as default } from "@/components/screens/admin/activities/AdminActivityScreen";
