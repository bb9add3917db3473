export { CopyBookListScreen as default } from "@/components/screens/admin/bookLists/CopyBookListScreen";
