import { Camera, CameraView, type BarcodeType, type PermissionResponse } from "expo-camera";
import { openSettings } from "expo-linking";
import type { ComponentType } from "react";

/** "denied" means that only the system's Settings can grant it. */
export type CameraPermission = "undetermined" | "granted" | "denied";

export type CameraPreviewProps = {
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode, so many times for one label. */
  onBarcode(barcode: string): void;
  onUnavailable(): void;
};

export type BarcodeScanner = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent. The camera runs only while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
};

// QR codes are left out: on a garment's label they hold a web address, not the item's code.
const BARCODE_TYPES: BarcodeType[] = ["ean13", "ean8", "upc_a", "upc_e", "code128", "code39"];

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function CameraPreview({ isTorchOn, onBarcode, onUnavailable }: CameraPreviewProps) {
  return (
    <CameraView
      style={{ flex: 1 }}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={onUnavailable}
    />
  );
}

export const cameraBarcodeScanner: BarcodeScanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toCameraPermission),
  openSettings,
  Preview: CameraPreview,
};
