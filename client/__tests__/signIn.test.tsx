import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildList, createDeferred, TEST_TOKENS } from "@/test/fakeApi";
import { buildCartLine, createParentApi, PARENT, PUPIL, SHOP_STAFF } from "@/test/fixtures";
import {
  advanceTimers,
  enterText,
  pressControl,
  pressTab,
  renderApp,
  setOnline,
} from "@/test/renderApp";

const SECOND_PARENT = { ...PARENT, id: "parent-2", fullName: "Pau Vidal" };

async function submitSignIn() {
  await enterText("Email", "elena@example.com");
  await enterText("Password", "correct horse");
  await pressControl("Sign in");
}

async function signInAs(api, account) {
  api.respond("POST /auth/login", { ...TEST_TOKENS, account });
  await submitSignIn();
}

async function signOut() {
  await pressControl("Sign out");
  await act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)),
  );
}

function renderExpiredSession(url = "/") {
  const api = createParentApi();
  api.refuse("GET /pupils", 401, "unauthenticated");
  api.refuse("POST /auth/refresh", 401, "unauthenticated");
  renderApp(url, { api, cartLines: [buildCartLine()] });
  return api;
}

test("signing in opens Home", async () => {
  const api = createParentApi();
  renderApp("/", { api, account: null });

  await signInAs(api, PARENT);

  expect(await screen.findByText("Hello, Elena")).toBeOnTheScreen();
});

test("an unknown account sees the server's message", async () => {
  const api = createParentApi();
  api.refuse("POST /auth/login", 404, "unknown_account", "Ask your school to register you");
  renderApp("/", { api, account: null });

  await submitSignIn();

  expect(await screen.findByText("Ask your school to register you")).toBeOnTheScreen();
});

test("a refusal is announced to screen readers", async () => {
  const api = createParentApi();
  api.refuse("POST /auth/login", 401, "wrong_password", "That password isn't right.");
  renderApp("/", { api, account: null });

  await submitSignIn();
  await advanceTimers(100);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "That password isn't right.",
  );
});

test("an invalid email is reported under its field", async () => {
  renderApp("/", { api: createParentApi(), account: null });

  await enterText("Email", "elena");
  await pressControl("Sign in");

  expect(await screen.findByText("Enter an email like name@example.com.")).toBeOnTheScreen();
});

test("shop staff cannot open a parent's route", async () => {
  renderApp("/cart", { api: createParentApi(), account: SHOP_STAFF });

  await advanceTimers(100);

  expect(screen).toHavePathname("/staff");
});

test("an expired session keeps the cart for the same account", async () => {
  const api = renderExpiredSession();
  await screen.findByText(/Your session has ended/);
  api.respond("GET /pupils", buildList([PUPIL]));

  await signInAs(api, PARENT);

  expect(await screen.findByRole("button", { name: "Cart, 1 item" })).toBeOnTheScreen();
});

test("an expired session's cart is not shown to another account", async () => {
  const api = renderExpiredSession();
  await screen.findByText(/Your session has ended/);
  api.respond("GET /pupils", buildList([PUPIL]));

  await signInAs(api, SECOND_PARENT);

  expect(await screen.findByRole("button", { name: "Cart, 0 items" })).toBeOnTheScreen();
});

test("a response that arrives after sign-out never reaches the next account", async () => {
  const api = createParentApi();
  const lateResponse = createDeferred();
  api.respond("GET /pupils", lateResponse.promise);
  renderApp("/", { api });
  await pressTab("Account");
  await signOut();
  api.fail("GET /pupils");
  await signInAs(api, SECOND_PARENT);
  await screen.findByText("Hello, Pau");

  await act(async () => lateResponse.resolve(buildList([PUPIL])));
  await setOnline(false);
  await advanceTimers(2000);

  expect(screen.queryByText(PUPIL.fullName)).not.toBeOnTheScreen();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(PUPIL.fullName);
});

describe("a link opened while signed out", () => {
  async function signInFromLink(url, account = PARENT) {
    const api = createParentApi();
    renderApp(url, { api, account: null });
    await signInAs(api, account);
    await advanceTimers(100);
    return api;
  }

  test.each(["/licences?pupilId=pupil-1", "/activities?view=enrolments"])(
    "opens %s after sign-in",
    async (appPath) => {
      await signInFromLink(appPath);

      expect(screen).toHavePathnameWithParams(appPath);
    },
  );

  test("has the tabs behind its screen", async () => {
    await signInFromLink("/cart");

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });

  test("is dropped when another role signs in", async () => {
    await signInFromLink("/cart", SHOP_STAFF);

    expect(screen).toHavePathname("/staff");
  });
});

test.each([
  ["the same account", "/licences", PARENT],
  ["another account", "/", SECOND_PARENT],
])("after a link meets an expired session, %s opens %s", async (_, expectedPathname, account) => {
  const api = renderExpiredSession("/licences");
  await screen.findByText(/Your session has ended/);
  api.respond("GET /pupils", buildList([PUPIL]));

  await signInAs(api, account);
  await advanceTimers(100);

  expect(screen).toHavePathname(expectedPathname);
});

test("signing out discards the link that opened the app", async () => {
  const api = createParentApi();
  renderApp("/account", { api });
  await signOut();

  await signInAs(api, SECOND_PARENT);
  await advanceTimers(100);

  expect(screen).toHavePathname("/");
});
