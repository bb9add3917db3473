import { test } from "../support/fixtures";
import { findPupil, getButton, getText } from "../support/steps";

test("sign-in", async ({ page, openApp, capture, t }) => {
  await openApp(null);
  await getButton(page, t("auth.signIn")).waitFor();
  await capture("sign-in");
  await page.getByLabel(t("common.email")).fill("nobody@cabas.example");
  await page.getByLabel(t("auth.password"), { exact: true }).fill("any password");
  await getButton(page, t("auth.signIn")).click();
  await page.getByRole("alert").waitFor();
  await capture("sign-in-unknown-account");
});

test("expired session", async ({ page, server, openApp, capture, t }) => {
  await openApp("parent");
  await getButton(page, "Lucía Ferrer").waitFor();
  await server.runSql("DELETE FROM sessions");
  await page.reload();
  await getText(page, t("auth.sessionExpired")).waitFor();
  await capture("sign-in-session-expired");
});

test("home and book list", async ({ page, openApp, capture, t }) => {
  await openApp("parent");
  await getButton(page, "Lucía Ferrer").waitFor();
  await capture("home");
  await getButton(page, "Lucía Ferrer").click();
  await page.getByRole("checkbox", { name: "Lengua 4" }).click();
  await getButton(page, t("common.addItem", { name: "English Explorer 4" })).click();
  await capture("book-list");
  await getButton(page, t("common.addItem", { name: "Lengua 4" })).click();
  await capture("book-list-duplicate");
});

test("book list with ordered books", async ({ page, server, openApp, capture }) => {
  const pupil = await findPupil(await server.signIn("parent"), "Nora");
  await openApp("parent", `/pupils/${pupil.id}`);
  await getText(page, "Lengua ESO 2").waitFor();
  await capture("book-list-ordered");
});

test("home without children", async ({ page, openApp, capture, t }) => {
  await openApp("new-parent");
  await getButton(page, t("home.empty.school")).click();
  await capture("home-empty-school-picker");
  await page.getByRole("radio", { name: "Monteverde" }).click();
  await capture("home-empty");
});
