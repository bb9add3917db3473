export { SchoolActivitiesScreen as default } from "@/components/screens/parent/activities/SchoolActivitiesScreen";
