export { InvitationsScreen as default } from "@/components/screens/admin/people/InvitationsScreen";
