export { BookListImportScreen as default } from "@/components/screens/admin/imports/BookListImportScreen";
