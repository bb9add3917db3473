import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { ADMIN, createParentApi, PARENT } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { advanceTimers, enterText, pressControl, renderApp } from "@/test/renderApp";

const NEW_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

describeQueryStates("Password link", {
  url: "/password/token-1",
  route: "POST /auth/password-link",
  account: null,
});

test.each([
  ["another parent", { ...PARENT, id: "parent-2", email: "pau@example.com" }, "/"],
  ["an administrator", ADMIN, "/admin"],
])("a link for %s replaces the signed-in account", async (_name, account, expectedPathname) => {
  const api = createParentApi();
  api.respond("POST /auth/password-link", { email: account.email });
  api.respond("POST /auth/password", { ...NEW_TOKENS, account });
  renderApp("/cart", { api });
  await advanceTimers(100);
  await act(async () => router.navigate("/password/token-1"));
  await screen.findByText("This will sign elena@example.com out of this phone.");

  await enterText("New password", "a long enough password");
  // As on a phone, erasing the cache takes long enough for the signed-out state to render.
  AsyncStorage.removeItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 10)),
  );
  await pressControl("Save and sign in");
  await advanceTimers(100);

  expect(screen).toHavePathname(expectedPathname);
  expect(router.canGoBack()).toBe(false);
  expect(api.listRequests("POST /auth/logout")).toHaveLength(1);
  expect(api.getStoredTokens()).toEqual(NEW_TOKENS);
});

test("setting a password opens the link that was waiting for a sign-in", async () => {
  const api = createParentApi();
  api.respond("POST /auth/password-link", { email: PARENT.email });
  api.respond("POST /auth/password", { ...NEW_TOKENS, account: PARENT });
  renderApp("/licences", { api, account: null });
  await advanceTimers(100);
  await act(async () => router.navigate("/password/token-1"));

  await enterText("New password", "a long enough password");
  await pressControl("Save and sign in");
  await advanceTimers(100);

  expect(screen).toHavePathname("/licences");
});

test("an expired link leads to a new request, with Sign-in behind it", async () => {
  const api = createParentApi();
  api.refuse("POST /auth/password-link", 422, "password_link_invalid");
  renderApp("/password/token-1", { api, account: null });

  await pressControl("Get a new link");
  expect(screen).toHavePathname("/forgot-password");

  await pressControl("Back");
  expect(screen).toHavePathname("/sign-in");
});
