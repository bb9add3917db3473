export { EditAddressScreen as default } from "@/components/screens/parent/addresses/EditAddressScreen";
