export { AddressFormScreen as default } from "@/components/screens/parent/addresses/AddressFormScreen";
