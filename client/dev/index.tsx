import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { monitorConnectivity } from "@/api/connectivity";
import { AppRoot } from "@/components/AppRoot";
import { createPhoneServices } from "@/services/phoneServices";

import { createBrowserServices, getBrowserApiUrl } from "./browserServices";
import { fakePaymentSheet } from "./fakePaymentSheet";

const DEV_SERVER_PORT = 8080;

function createPlatformServices() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === "web")
    return createBrowserServices(configuredUrl ?? getBrowserApiUrl(DEV_SERVER_PORT));
  // The machine that serves the bundle to the phone also runs the development server.
  const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0];
  return createPhoneServices(configuredUrl ?? `http://${bundlerHost}:${DEV_SERVER_PORT}`);
}

const platformServices = createPlatformServices();
const services = { ...platformServices, paymentSheet: fakePaymentSheet };
monitorConnectivity(services.api.baseUrl);

registerRootComponent(() => <AppRoot services={services} />);
