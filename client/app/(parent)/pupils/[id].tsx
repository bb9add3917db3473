export { BookListScreen as default } from "@/components/screens/parent/bookList/BookListScreen";
