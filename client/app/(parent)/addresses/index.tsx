export { AddressesScreen as default } from "@/components/screens/parent/addresses/AddressesScreen";
