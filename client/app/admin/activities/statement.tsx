export { StatementScreen as default } from "@/components/screens/admin/activities/StatementScreen";
