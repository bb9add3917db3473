import { expect, test } from "../support/fixtures";
import { addUniform, restartOffline, waitUntilCached } from "../support/shop";
import { findPupil, getButton, getText, openCartWithBook, payWithTestCard } from "../support/steps";

test("acceptance 3: a pack below its minimum blocks checkout", async ({ page, openApp }) => {
  await openApp("parent", "/shop");
  await page.getByRole("tab", { name: "Supplies" }).click();
  await getButton(page, "Add Primary class pack").click();
  await getButton(page, "Cart, 2 items").click();

  await getButton(page, "One less: Primary class pack").click();

  await expect(getText(page, "Minimum 2 packs")).toBeVisible();
  await expect(getButton(page, "Checkout")).toBeDisabled();
});

test("acceptance 11: offline, the codes are visible and checkout says so", async ({
  page,
  server,
  openApp,
  t,
}) => {
  const parent = await openApp("parent");
  const pupil = await findPupil(parent, "Nora");
  const licence = (await parent.listItems("/licences")).find(({ pupilId }) => pupilId === pupil.id);
  await openCartWithBook(page, t, "Mathematics 4");
  await waitUntilCached(page, parent.session.account, [licence.code]);
  await page.goto("/");
  await restartOffline(page, server);

  await getButton(page, "Nora Ferrer").click();
  await getButton(page, "Licences").click();
  await getButton(page, `Show code for ${licence.productName}`).click();
  await expect(getText(page, licence.code)).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, "Cart, 1 item").click();
  await expect(getText(page, "You're offline. Your cart is saved")).toBeVisible();
  await expect(getButton(page, "Checkout")).toBeDisabled();
});

test("a cart edited offline is checked against the catalogue on reconnect", async ({
  page,
  server,
  openApp,
  t,
}) => {
  await openApp("parent", "/shop?area=uniform");
  await addUniform(page, t, "V-neck jumper", "10");
  await getButton(page, "Cart, 1 item").click();
  const reconnect = await restartOffline(page, server);
  await getButton(page, "One more: V-neck jumper").click();
  await server.runSql("UPDATE products SET price_cents = 3100 WHERE name = 'V-neck jumper'");

  await reconnect();

  await getButton(page, "Accept").click();
  await getButton(page, "Checkout").click();
  await expect(getButton(page, "Pay €62.00")).toBeVisible();
});

test("a uniform bought by one parent appears on the other's Child list", async ({
  page,
  browser,
  openApp,
  t,
}) => {
  await openApp("parent2", "/shop?area=uniform");
  await addUniform(page, t, "V-neck jumper", "12");
  await getButton(page, "Cart, 1 item").click();
  await payWithTestCard(page, t);
  await getText(page, "Your payment went through").waitFor();
  const otherPage = await browser.newPage();

  await openApp("parent", "/", otherPage);
  await getButton(otherPage, "Lucía Ferrer").click();

  await expect(getText(otherPage, "Size 12 · Quantity 1")).toBeVisible();
  await otherPage.close();
});
