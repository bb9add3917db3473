import { expect, test } from "../support/fixtures";
import { findBook, findPupil, getButton } from "../support/steps";

const EMAIL = "parent@cabas.example";

test("account", async ({ page, openApp, capture, t }) => {
  const parentApi = await openApp("parent", "/account");
  await parentApi.post("/me/addresses", {
    line1: "Carrer de la Mare de Déu del Coll 112",
    line2: "3.º 2.ª",
    postcode: "17001",
    city: "Girona",
    province: "Girona",
    recipientName: "Montserrat Puig",
    phone: "600 555 190",
  });
  await page.getByRole("switch", { name: t("account.mail.activities.title") }).click();
  await capture("account");
  await getButton(page, t("account.language.title")).click();
  await capture("account-language");
  await getButton(page.getByRole("dialog"), t("common.close")).click();
  for (const [rowName, screenshotName] of [
    [EMAIL, "account-profile"],
    [t("account.password.title"), "account-password"],
    [t("addresses.title"), "addresses"],
  ]) {
    await getButton(page, rowName).click();
    await capture(screenshotName);
    await getButton(page, t("common.back")).click();
  }

  await getButton(page, t("account.signOut")).click();
  await capture("account-sign-out");
});

test("administrator's account", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/account");
  await getButton(page, t("account.signOut")).waitFor();
  await capture("account-admin");
});

test("inbox", async ({ page, openApp, capture, t }) => {
  await openApp("parent", "/notifications");
  await getButton(page, `${t("notifications.unread")}. `)
    .nth(1)
    .click();
  await getButton(page, t("common.back")).click();
  await capture("inbox");
  await getButton(page, t("notifications.markAllRead")).click();
  await expect(getButton(page, `${t("notifications.unread")}. `)).toHaveCount(0);
});

test("password reset", async ({ page, mail, openApp, capture, t }) => {
  await openApp(null);
  await page.getByLabel(t("common.email")).fill(EMAIL);
  await getButton(page, t("auth.forgotPassword")).click();
  await capture("password-forgot");
  await getButton(page, t("auth.reset.send")).click();
  await getButton(page, t("auth.reset.resend")).waitFor();
  await capture("password-link-sent");
  const { link, html } = await mail.waitForMail(EMAIL);
  await page.setContent(html);
  await capture("mail-password-reset");
  const appPath = new URL(link).pathname;
  await page.goto(appPath);
  await getButton(page, t("auth.link.save")).waitFor();
  await capture("password-link");
  await page.goto(link);
  await capture("page-password");
  await page.locator("[name=password]").fill("a new long password");
  await page.getByRole("button").click();
  await capture("page-password-saved");
  await page.goto(appPath);
  await getButton(page, t("auth.link.requestNew")).waitFor();
  await capture("password-link-expired");
});

test("notification mail and its page", async ({ page, server, mail, capture, locale }) => {
  const parentApi = await server.signIn("parent");
  await parentApi.patch("/me/mail-settings", { language: locale.slice(0, 2) });
  const pupil = await findPupil(parentApi, "Lucía");
  const book = await findBook(parentApi, pupil, "Lengua 4");
  await parentApi.post("/checkout", {
    idempotencyKey: "notification-mail",
    addressId: (await parentApi.listItems("/me/addresses"))[0].id,
    expectedTotalCents: book.priceCents,
    paymentToken: "test_approved",
    lines: [{ productId: book.productId, pupilId: pupil.id, qty: 1 }],
  });
  await page.setContent((await mail.waitForMail(EMAIL)).html);
  await capture("mail-notification");
  await page.getByRole("link").click();
  await capture("page-notification");
});

test("invitation mail", async ({ page, server, mail, capture, locale }) => {
  const adminApi = await server.signIn("admin");
  const [{ id, email }] = await adminApi.listItems("/admin/parents?status=not_invited");
  await server.runSql("UPDATE accounts SET language = $1", [locale.slice(0, 2)]);
  await adminApi.post(`/admin/accounts/${id}/invitation`);
  await page.setContent((await mail.waitForMail(email)).html);
  await capture("mail-invitation");
});
