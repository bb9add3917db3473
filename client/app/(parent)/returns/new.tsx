export { ReturnRequestScreen as default } from "@/components/screens/parent/returns/ReturnRequestScreen";
