export { ReportProblemScreen as default } from "@/components/screens/parent/orders/ReportProblemScreen";
