import { Redirect } from "expo-router";

import { getStartRoute } from "@/utils/navigation";

export default function NotFoundRoute() {
  return <Redirect href={getStartRoute()} />;
}
