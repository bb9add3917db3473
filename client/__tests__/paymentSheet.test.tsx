import { act, screen } from "expo-router/testing-library";
import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { bankPaymentSheet } from "@/services/paymentSheet";
import { createDeferred } from "@/test/fakeApi";
import { ADDRESS, buildCartLine, createParentApi } from "@/test/fixtures";
import { advanceTimers, pressControl, renderApp } from "@/test/renderApp";

jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const BANK_URL = "https://store.example/redsys/pay/en/7010ABCDEFGH";

let session;

beforeEach(() => {
  session = createDeferred();
  jest.mocked(openAuthSessionAsync).mockReset().mockReturnValue(session.promise);
  jest.mocked(dismissAuthSession).mockReset();
});

afterEach(() => act(async () => session.resolve({ type: "dismiss" })));

async function startBankPayment() {
  const api = createParentApi();
  api.respond("POST /checkout", { pending: true, authorizationUrl: BANK_URL });
  const services = { paymentSheet: bankPaymentSheet };
  renderApp("/cart", { api, cartLines: [buildCartLine()], services });
  await screen.findByText(ADDRESS.line1);
  await pressControl("Checkout");
  await pressControl(/^Pay /);
  await screen.findByText("Checking your payment");
  return api;
}

test("the bank's page opens as one session that the cart's deep link ends", async () => {
  await startBankPayment();

  await pressControl("Open the bank's page");

  expect(jest.mocked(openAuthSessionAsync).mock.calls).toEqual([
    [BANK_URL, "cabas://cart", expect.anything()],
  ]);
});

test("the outcome closes the bank's page, which only iOS allows", async () => {
  const api = await startBankPayment();

  api.respond("POST /checkout", { declined: true, reason: "Your card has expired." });
  await advanceTimers(2000);

  expect(await screen.findByText("Your card has expired.")).toBeOnTheScreen();
  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("a browser that fails to open is reported", async () => {
  jest.mocked(openAuthSessionAsync).mockRejectedValue(new Error("no matching activity"));

  await startBankPayment();

  expect(await screen.findByText(/couldn't open the bank's page/)).toBeOnTheScreen();
});
