import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { t } from "i18next";
import type { ComponentType } from "react";
import { Platform } from "react-native";

import { BankPaymentForm } from "@/components/sheets/BankPaymentForm";
import { showSnackbar } from "@/stores/snackbar";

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
  /** Closes the bank's page if it is still open, once the server knows the outcome. */
  closeAuthorization(): void;
};

/** The target of "Open in the app" on the server's return page. */
const RETURN_URL = "cabas://cart";

let isBankPageOpen = false;

/** An auth session, unlike a plain in-app browser, closes when its page opens RETURN_URL. */
async function openBankPage(url: string) {
  if (isBankPageOpen) return;
  isBankPageOpen = true;
  try {
    await openAuthSessionAsync(url, RETURN_URL, {
      // iOS: without it, the system first asks for permission to "sign in".
      preferEphemeralSession: true,
      // Android: the page must stay reachable while the parent approves in the bank's own app.
      showInRecents: true,
    });
  } catch {
    showSnackbar({ message: t("checkout.bankPageFailed") });
  } finally {
    isBankPageOpen = false;
  }
}

function closeBankPage() {
  // Android cannot close a custom tab; there the return page's link brings the app forward.
  if (isBankPageOpen && Platform.OS === "ios") dismissAuthSession();
}

export const bankPaymentSheet: PaymentSheet = {
  Form: BankPaymentForm,
  openAuthorization: openBankPage,
  closeAuthorization: closeBankPage,
};
