import { createContext, use, type ComponentType } from "react";

import type { ApiClient } from "@/api/client";

import type { BarcodeScanner } from "./barcodeScanner";
import type { DateTimeDialogProps } from "./dateTimeDialog";
import type { FileService } from "./files";
import type { PaymentSheet } from "./paymentSheet";

/** What an entry point hands to the app. */
export type Services = {
  api: ApiClient;
  paymentSheet: PaymentSheet;
  files: FileService;
  barcodeScanner: BarcodeScanner;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
