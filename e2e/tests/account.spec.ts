import { SEED_PASSWORD } from "../support/apiClient";
import { expect, test } from "../support/fixtures";
import { findPoloOrder } from "../support/orders";
import { getButton, getText } from "../support/steps";

const EMAIL = "parent@cabas.example";
const NEW_PASSWORD = "a new long password";

test("a forgotten password is reset on the mailed page, then signs in", async ({
  page,
  context,
  mail,
  openApp,
}) => {
  await openApp(null);
  await page.getByLabel("Email").fill(EMAIL);
  await getButton(page, "Forgot your password?").click();
  await getButton(page, "Send the link").click();
  await getButton(page, "Back to sign in").click();

  const linkPage = await context.newPage();
  await linkPage.goto((await mail.waitForMail(EMAIL, /Reset/)).link);
  await linkPage.getByLabel("New password").fill(NEW_PASSWORD);
  await getButton(linkPage, "Save password").click();
  await linkPage.getByRole("heading", { name: "Password saved" }).waitFor();
  await linkPage.close();
  await page.getByLabel("Password", { exact: true }).fill(NEW_PASSWORD);
  await getButton(page, "Sign in").click();

  await expect(getText(page, "Hello, Elena")).toBeVisible();
});

test("a reset's deep link keeps this device signed in and signs the other out", async ({
  page,
  context,
  browser,
  mail,
  openApp,
}) => {
  const otherDevicePage = await browser.newPage();
  await openApp("parent", "/", otherDevicePage);
  const parentApi = await openApp("parent");
  await parentApi.post("/auth/reset", { email: EMAIL });
  const linkPage = await context.newPage();
  await linkPage.goto((await mail.waitForMail(EMAIL, /Reset/)).link);
  const deepLink = await linkPage
    .getByRole("link", { name: "Open in the app" })
    .getAttribute("href");
  await linkPage.close();

  await page.goto(deepLink.replace("cabas://", "/"));
  await page.getByLabel("New password").fill(NEW_PASSWORD);
  await getButton(page, "Save and sign in").click();

  await expect(getButton(page, "Lucía Ferrer")).toBeVisible();
  await expect(getText(otherDevicePage, "Your session has ended")).toBeVisible();
  await otherDevicePage.close();
});

/** Opens Delivery addresses with Calle Mayor 1 as the default, and Carrer Major 3. */
async function openTwoAddresses(page, server, openApp) {
  const parentApi = await server.signIn("new-parent");
  for (const line1 of ["Calle Mayor 1", "Carrer Major 3"]) {
    await parentApi.post("/me/addresses", {
      line1,
      postcode: "28013",
      city: "Madrid",
      province: "Madrid",
    });
  }
  await openApp("new-parent", "/account");
  await getButton(page, "Delivery addresses").click();
  return () => parentApi.listItems("/me/addresses");
}

test("an address is added", async ({ page, openApp }) => {
  const parentApi = await openApp("new-parent", "/addresses");

  await getButton(page, "Add an address").click();
  await page.getByLabel("Street and number").fill("Carrer Major 3");
  await page.getByLabel("Postcode").fill("17001");
  await page.getByLabel("Town or city").fill("Girona");
  await page.getByLabel("Province").fill("Girona");
  await getButton(page, "Save address").click();

  await expect(getButton(page, "Edit: Carrer Major 3")).toBeVisible();
  expect(await parentApi.listItems("/me/addresses")).toMatchObject([
    { line1: "Carrer Major 3", postcode: "17001" },
  ]);
});

test("an address is made the default", async ({ page, server, openApp }) => {
  const listAddresses = await openTwoAddresses(page, server, openApp);

  await getButton(page, "Make default: Carrer Major 3").click();

  await expect(getButton(page, "Make default: Calle Mayor 1")).toBeVisible();
  expect((await listAddresses())[0]).toMatchObject({ line1: "Carrer Major 3", isDefault: true });
});

test("an address is edited", async ({ page, server, openApp }) => {
  const listAddresses = await openTwoAddresses(page, server, openApp);

  await getButton(page, "Edit: Carrer Major 3").click();
  await page.getByLabel("Floor and door").fill("2A");
  await getButton(page, "Save address").click();

  await expect(getText(page, "Carrer Major 3, 2A")).toBeVisible();
  expect((await listAddresses())[1]).toMatchObject({ line1: "Carrer Major 3", line2: "2A" });
});

test("an address is deleted after confirmation", async ({ page, server, openApp }) => {
  const listAddresses = await openTwoAddresses(page, server, openApp);

  await getButton(page, "Delete: Calle Mayor 1").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(getText(page, "Address deleted")).toBeVisible();
  expect(await listAddresses()).toMatchObject([{ line1: "Carrer Major 3" }]);
});

test("a new name survives a restart", async ({ page, openApp }) => {
  const parentApi = await openApp("parent", "/account");
  await getButton(page, EMAIL).click();
  await page.getByLabel("Full name").fill("Helena Ferrer");
  await getButton(page, "Save").click();
  await expect.poll(() => parentApi.get("/me")).toMatchObject({ fullName: "Helena Ferrer" });

  await page.goto("/account");

  await expect(getButton(page, EMAIL)).toContainText("Helena Ferrer");
});

test("a muted mail category survives a restart", async ({ page, openApp }) => {
  const parentApi = await openApp("parent", "/account");
  await page.getByRole("switch", { name: "Orders" }).click();
  await expect.poll(() => parentApi.get("/me")).toMatchObject({ mutedMailCategories: ["orders"] });

  await page.reload();

  await expect(page.getByRole("switch", { name: "Orders" })).not.toBeChecked();
});

test("a chosen language survives a restart", async ({ page, openApp }) => {
  const parentApi = await openApp("parent", "/account");
  await getButton(page, "Language").click();
  await page.getByRole("radio", { name: "Español" }).click();
  await expect.poll(() => parentApi.get("/me")).toMatchObject({ language: "es" });

  await page.reload();

  await expect(page.getByRole("switch", { name: "Pedidos" })).toBeVisible();
});

test("a link opened while signed out shows its screen after sign-in", async ({
  page,
  server,
  openApp,
}) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  await openApp(null, `/orders/${order.id}`);

  await page.getByLabel("Email").fill(EMAIL);
  await page.getByLabel("Password", { exact: true }).fill(SEED_PASSWORD);
  await getButton(page, "Sign in").click();

  await expect(page.getByRole("heading", { name: `Order ${order.number}` })).toBeVisible();
});
