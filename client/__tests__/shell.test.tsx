import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { colorScheme } from "nativewind";

import { showSnackbar } from "@/stores/snackbar";
import { ADMIN, createParentApi, PARENT, SHOP_STAFF } from "@/test/fixtures";
import { advanceTimers, pressControl, renderApp, setOnline } from "@/test/renderApp";

async function openApp(url, account = PARENT) {
  renderApp(url, { api: createParentApi(), account });
  await advanceTimers(100);
}

describe("a cold start", () => {
  test.each([
    ["shop staff", "/", "/staff", SHOP_STAFF],
    ["an administrator", "/", "/admin", ADMIN],
    ["shop staff", "/cart", "/staff", SHOP_STAFF],
    ["shop staff", "/no-such-screen", "/staff", SHOP_STAFF],
    ["a parent", "/admin/orders", "/", PARENT],
  ])("takes %s from %s to %s", async (_, url, expectedPathname, account) => {
    await openApp(url, account);

    expect(screen).toHavePathname(expectedPathname);
  });

  test.each(["/cart", "/no-such-screen"])("asks a visitor who opens %s to sign in", async (url) => {
    await openApp(url, null);

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("puts the tabs behind the linked screen", async () => {
    await openApp("/cart");

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });
});

describe("an open sheet", () => {
  async function openLanguageSheet() {
    await openApp("/account");
    await pressControl(/Language/);
  }

  test("hides the screen behind it from screen readers", async () => {
    await openLanguageSheet();

    expect(screen.queryByRole("heading", { name: "Account" })).toBeNull();
  });

  test("does not cover a screen that a link opens", async () => {
    await openLanguageSheet();

    await act(async () => router.push("/cart"));

    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });
});

test("opening another screen does not extend a snackbar's five seconds", async () => {
  await openApp("/");
  await act(async () => showSnackbar({ message: "Address saved" }));
  await advanceTimers(4000);

  await act(async () => router.push("/licences"));
  await advanceTimers(1100);

  expect(screen.queryByText("Address saved")).toBeNull();
});

test.each([
  ["/orders/order-1", "Order"],
  ["/returns/return-1", "Return or exchange"],
  ["/pupils/pupil-9", "Book list"],
  ["/products/product-9", "Shop"],
])("%s has the title %s without its record", async (url, expectedTitle) => {
  await openApp(url);

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("a link to another account's record says that it was not found", async () => {
  await openApp("/orders/order-9");

  expect(await screen.findByText("We couldn't find this")).toBeOnTheScreen();
});

test("the offline banner gives only the time of what was saved today", async () => {
  await openApp("/");

  await setOnline(false);

  expect(screen.getByText(/Showing what was saved at \d\d:\d\d\.$/)).toBeOnTheScreen();
});

test.each([
  ["dark", "rgba(239, 243, 241, 1)"],
  ["light", "rgba(24, 33, 30, 1)"],
])("colour classes resolve to the %s palette", async (scheme, color) => {
  await openApp("/account");

  act(() => colorScheme.set(scheme));

  expect(screen.getByRole("heading", { name: "Account" })).toHaveStyle({ color });
});
