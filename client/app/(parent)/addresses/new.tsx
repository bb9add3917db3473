export { NewAddressScreen as default } from "@/components/screens/parent/addresses/NewAddressScreen";
