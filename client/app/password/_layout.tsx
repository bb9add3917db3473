export { SignedOutStack as default } from "@/components/navigation/SignedOutStack";
