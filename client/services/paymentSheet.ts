import { openBrowserAsync } from "expo-web-browser";
import type { ComponentType } from "react";

import { BankPaymentForm } from "@/components/sheets/BankPaymentForm";

export type PaymentFormProps = {
  totalCents: number;
  /** paymentToken identifies the chosen method to the gateway. It is never a card number. */
  onSubmit(paymentToken?: string): void;
};

export type PaymentSheet = {
  /** The sheet's content, which collects the payment method. */
  Form: ComponentType<PaymentFormProps>;
  /** Opens the bank's page. Closing it says nothing about the payment; only the server knows. */
  openAuthorization(url: string): Promise<unknown>;
};

export const bankPaymentSheet: PaymentSheet = {
  Form: BankPaymentForm,
  openAuthorization: (url) => openBrowserAsync(url),
};
