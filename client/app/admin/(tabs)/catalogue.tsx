export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";
export { CatalogueScreen as default } from "@/components/screens/admin/catalogue/CatalogueScreen";
