export { BookListEditorScreen as default } from "@/components/screens/admin/bookLists/BookListEditorScreen";
