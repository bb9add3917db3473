export { AccountingExportScreen as default } from "@/components/screens/admin/overview/AccountingExportScreen";
