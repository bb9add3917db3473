import { act, fireEvent, screen } from "expo-router/testing-library";

import { createParentApi, SHOP_STAFF } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { advanceTimers, enterText, pressControl, renderApp, setOnline } from "@/test/renderApp";

describeQueryStates("Account", { url: "/account", route: "GET /me" });

test("a refused mail toggle moves back and shows the reason", async () => {
  const api = createParentApi();
  api.refuse("PATCH /me/mail-settings", 500, "internal", "The server failed.");
  renderApp("/account", { api });
  const toggle = await screen.findByRole("switch", { name: "Orders" });
  api.delay("GET /me");

  await act(async () => fireEvent(toggle, "valueChange", false));

  expect(await screen.findByText("The server failed.")).toBeOnTheScreen();
  expect(await screen.findByRole("switch", { name: "Orders", checked: true })).toBeOnTheScreen();
});

async function chooseSpanishOffline() {
  const api = createParentApi();
  api.respond("PATCH /me/mail-settings");
  await setOnline(false);
  renderApp("/account", { api });

  await pressControl(/Language/);
  await pressControl("Español", "radio");
  return api;
}

test("a language chosen offline applies at once", async () => {
  await chooseSpanishOffline();

  expect(await screen.findByText("Cerrar sesión")).toBeOnTheScreen();
});

test("a language chosen offline is sent on reconnection", async () => {
  const api = await chooseSpanishOffline();

  await setOnline(true);
  await advanceTimers(100);

  expect(api.listRequests("PATCH /me/mail-settings").map(({ body }) => body)).toEqual([
    { language: "es" },
  ]);
});

test("a wrong current password is reported under its field", async () => {
  const api = createParentApi();
  const fields = { currentPassword: "That password isn't right." };
  api.refuse("POST /me/password", 422, "invalid_input", "Some details need correcting.", {
    fields,
  });
  renderApp("/staff/change-password", { api, account: SHOP_STAFF });

  await enterText("Current password", "wrong");
  await enterText("New password", "a long enough password");
  await pressControl("Save password");

  expect(await screen.findByText(fields.currentPassword)).toBeOnTheScreen();
});
