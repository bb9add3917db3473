import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { NativeDateTimeDialog } from "@/services/dateTimeDialog";
import { bankPaymentSheet } from "@/services/paymentSheet";
import { ServicesContext } from "@/services/ServicesContext";
import { useAccountStore } from "@/stores/account";
import { updateCart } from "@/stores/cart";

import { createFakeBarcodeScanner } from "./fakeBarcodeScanner";
import { PARENT } from "./fixtures";

/** Renders the whole app through its real router. `account: null` starts signed out. */
export function renderApp(url, { api, account = PARENT, cartLines, services: serviceOverrides }) {
  useAccountStore.setState({ account, hasExpired: false });
  if (cartLines) updateCart(account.id, () => ({ lines: cartLines }));
  const services = {
    api: api.client,
    paymentSheet: { ...bankPaymentSheet, openAuthorization: jest.fn(async () => undefined) },
    files: { shareFile: jest.fn(async () => undefined), toFormPart: (file) => file.name },
    barcodeScanner: createFakeBarcodeScanner(),
    DateTimeDialog: NativeDateTimeDialog,
    ...serviceOverrides,
  };
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** The tab bar gives its tabs the role "button" on iOS. */
export function pressTab(name) {
  return pressControl(name, Platform.OS === "ios" ? "button" : "tab");
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
