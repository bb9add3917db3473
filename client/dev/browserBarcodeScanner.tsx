import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect } from "react";
import { View } from "react-native";
import type {
  BarcodeScanner,
  CameraPermission,
  CameraPreviewProps,
} from "@/services/barcodeScanner";

/** In localStorage: "undetermined", "denied" or "unavailable". By default the camera works. */
const CAMERA_STATE_KEY = "cabas.dev.camera";

/** `scanBarcode("TN-POLO-10")`, from the browser's console or a test, reports one camera frame. */
function SimulatedPreview({ onBarcode, onUnavailable }: CameraPreviewProps) {
  useEffect(() => {
    if (localStorage.getItem(CAMERA_STATE_KEY) === "unavailable") onUnavailable();
    Object.assign(globalThis, { scanBarcode: onBarcode });
    return () => void Object.assign(globalThis, { scanBarcode: undefined });
  }, [onBarcode, onUnavailable]);
  return (
    <View className="flex-1 items-center justify-center pb-8">
      <Ionicons aria-hidden name="barcode-outline" size={80} color="white" />
    </View>
  );
}

async function getPermission(): Promise<CameraPermission> {
  const state = localStorage.getItem(CAMERA_STATE_KEY);
  return state === "undetermined" || state === "denied" ? state : "granted";
}

export const browserBarcodeScanner: BarcodeScanner = {
  getPermission,
  requestPermission: () => {
    localStorage.removeItem(CAMERA_STATE_KEY);
    return getPermission();
  },
  openSettings: async () => localStorage.removeItem(CAMERA_STATE_KEY),
  Preview: SimulatedPreview,
};
