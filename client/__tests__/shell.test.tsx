import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { colorScheme } from "nativewind";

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
