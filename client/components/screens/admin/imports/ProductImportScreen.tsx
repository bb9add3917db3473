import { ImportScreen } from "./ImportScreen";

export function ProductImportScreen() {
  return <ImportScreen kind="products" target={{ url: "/admin/imports/products" }} />;
}
