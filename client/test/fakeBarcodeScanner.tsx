import { act } from "expo-router/testing-library";
import { useEffect } from "react";

/** A scanner whose permission prompt is accepted. The test plays the camera's frames. */
export function createFakeBarcodeScanner(permission = "granted") {
  let previewProps = null;

  function Preview(props) {
    useEffect(() => {
      previewProps = props;
      return () => void (previewProps = null);
    });
    return null;
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = "granted"),
    openSettings: jest.fn(async () => undefined),
    Preview,
    isCameraRunning: () => previewProps !== null,
    reportBarcode: (barcode) => act(async () => previewProps.onBarcode(barcode)),
    reportUnavailable: () => act(async () => previewProps.onUnavailable()),
  };
}
