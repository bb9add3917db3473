export { AlertsScreen as default } from "@/components/screens/admin/overview/AlertsScreen";
