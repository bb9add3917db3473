export { LicencesScreen as default } from "@/components/screens/parent/licences/LicencesScreen";
