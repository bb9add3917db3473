import { createApiClient } from "@/api/client";

import { cameraBarcodeScanner } from "./barcodeScanner";
import { NativeDateTimeDialog } from "./dateTimeDialog";
import { phoneFileService } from "./files";
import { keychainTokenStorage } from "./keychainTokenStorage";
import { bankPaymentSheet } from "./paymentSheet";
import type { Services } from "./ServicesContext";

export function createPhoneServices(baseUrl: string): Services {
  return {
    api: createApiClient({ baseUrl, tokenStorage: keychainTokenStorage }),
    paymentSheet: bankPaymentSheet,
    files: phoneFileService,
    barcodeScanner: cameraBarcodeScanner,
    DateTimeDialog: NativeDateTimeDialog,
  };
}
