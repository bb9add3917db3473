export { ImportsMenuScreen as default } from "@/components/screens/admin/imports/ImportsMenuScreen";
