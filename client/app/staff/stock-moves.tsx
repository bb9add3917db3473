export { StockMovesScreen as default } from "@/components/screens/staff/stock/StockMovesScreen";
