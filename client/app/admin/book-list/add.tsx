export { AddBooksScreen as default } from "@/components/screens/admin/bookLists/AddBooksScreen";
