import { expect, test } from "../support/fixtures";
import {
  findBook,
  findPupil,
  getButton,
  getText,
  openCartWithBook,
  payWithTestCard,
} from "../support/steps";

test("a child's whole list is paid in five taps and reaches the supplier", async ({
  page,
  openApp,
  mail,
}) => {
  await openApp("parent");

  await getButton(page, "Lucía Ferrer").click();
  await getButton(page, "Add 5 pending books").click();
  await getButton(page, "View cart").click();
  await getButton(page, "Checkout").click();
  await getButton(page, "Pay €168.75").click();

  await expect(getText(page, "Your payment went through")).toBeVisible();
  const notice = await mail.waitForMail("orders@distribuciones-atlas.example");
  expect(notice.text).toContain("1 × Mathematics 4");
});

test("acceptance 4: a paid licence book takes one of three free codes", async ({
  page,
  server,
  openApp,
  t,
}) => {
  const [admin, parent] = await Promise.all([server.signIn("admin"), server.signIn("parent")]);
  const book = await findBook(parent, await findPupil(parent, "Lucía"), "English Workbook 4");
  await admin.upload(
    `/admin/products/${book.productId}/licence-imports`,
    "WB-0001\nWB-0002\nWB-0003\n",
  );
  await openApp("parent");
  await openCartWithBook(page, t, book.name);

  await payWithTestCard(page, t);

  await expect(getText(page, "Your payment went through")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Licences").click();
  await getButton(page, "Show code").click();
  await expect(getText(page, "WB-0001")).toBeVisible();
  expect(await admin.get(`/admin/products/${book.productId}/licence-pool`)).toMatchObject({
    freeCount: 2,
    assignedCount: 1,
  });
});

test("acceptance 6: a declined card shows the reason, keeps the cart and leaves no order", async ({
  page,
  openApp,
  t,
}) => {
  const parent = await openApp("parent");
  const ordersBefore = await parent.listItems("/orders");
  await openCartWithBook(page, t, "Mathematics 4");

  await payWithTestCard(page, t, "0002");

  await expect(page.getByRole("alert")).toContainText("not enough funds");
  await expect(getText(page, "Mathematics 4")).toBeVisible();
  expect(await parent.listItems("/orders")).toEqual(ordersBefore);
});

test("a payment approved on the bank's page opens its order", async ({ page, openApp, t }) => {
  await openApp("parent");
  await openCartWithBook(page, t, "Mathematics 4");
  const bankPagePromise = page.context().waitForEvent("page");
  await payWithTestCard(page, t, "3220");

  const bankPage = await bankPagePromise;
  await getButton(bankPage, "Approve").click();
  await bankPage.getByText("Done.").waitFor();
  await bankPage.close();

  await expect(getText(page, "Your payment went through")).toBeVisible();
});

test("an abandoned bank page survives a restart and can be cancelled with the cart kept", async ({
  page,
  openApp,
  t,
}) => {
  await openApp("parent");
  await openCartWithBook(page, t, "Mathematics 4");
  const bankPagePromise = page.context().waitForEvent("page");
  await payWithTestCard(page, t, "3220");
  await (await bankPagePromise).close();

  await page.reload();
  await getButton(page, "Cancel payment").click();

  await expect(page.getByRole("alert")).toContainText("The payment was cancelled");
  await expect(getText(page, "Mathematics 4")).toBeVisible();
});

test("a gateway timeout ends in one order and one charge", async ({ page, server, openApp, t }) => {
  const chargesBefore = await server.listCharges();
  await openApp("parent");
  await openCartWithBook(page, t, "Mathematics 4");

  await payWithTestCard(page, t, "0119");

  await expect(getText(page, "Your payment went through")).toBeVisible();
  expect((await server.listCharges()).slice(chargesBefore.length)).toMatchObject([
    { chargeCount: 1, amountCents: 3850 },
  ]);
});
