export { ReturnDetailScreen as default } from "@/components/screens/parent/returns/ReturnDetailScreen";
