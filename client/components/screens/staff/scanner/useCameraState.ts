import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { CameraPermission } from "@/services/barcodeScanner";
import { useServices } from "@/services/ServicesContext";

type CameraState = CameraPermission | "checking" | "unavailable";

export function useCameraState() {
  const { barcodeScanner } = useServices();
  const [state, setState] = useState<CameraState>("checking");

  useEffect(() => {
    const readPermission = () =>
      barcodeScanner.getPermission().then(setState, () => setState("unavailable"));
    void readPermission();
    // The user may come back from Settings with another permission.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void readPermission();
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  const markUnavailable = () => setState("unavailable");
  return {
    state,
    markUnavailable,
    /** Prompts only while the permission is undetermined, so it also retries an unavailable camera. */
    startCamera: () => barcodeScanner.requestPermission().then(setState, markUnavailable),
  };
}
