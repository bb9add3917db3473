export { NotificationsScreen as default } from "@/components/screens/parent/notifications/NotificationsScreen";
