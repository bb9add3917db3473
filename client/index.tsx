import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { monitorConnectivity } from "./api/connectivity";
import { AppRoot } from "./components/AppRoot";
import { createPhoneServices } from "./services/phoneServices";

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built");

const services = createPhoneServices(baseUrl);
monitorConnectivity(baseUrl);

registerRootComponent(() => <AppRoot services={services} />);
