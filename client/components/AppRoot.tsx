import { ExpoRoot } from "expo-router";

import { ServicesContext, type Services } from "../services/ServicesContext";

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context("../app", true, /\.tsx$/)} />
    </ServicesContext>
  );
}
