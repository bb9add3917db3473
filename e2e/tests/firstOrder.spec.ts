import {
  addBookListEntry,
  confirmAction,
  createBook,
  createSchool,
  createSupplier,
  fillInput,
  importAndInviteFamily,
  openTab,
} from "../support/adminSteps";
import { expect } from "../support/fixtures";
import { test } from "../support/productionFixtures";
import { getButton, getText, openCartWithBook, payWithTestCard } from "../support/steps";

const ADMIN = { email: "director@encinas.example", fullName: "Inés Robles" };
const PARENT_EMAIL = "elena@family.example";
const SUPPLIER_EMAIL = "orders@sur.example";
const PASSWORD = "a new long password";
const [schoolName, supplierName, bookName] = ["Las Encinas", "Libros del Sur", "Robotics 3"];
const FAMILY_FILE = [
  "Pupil ID,Pupil name,School,Year group,Parent 1 name,Parent 1 email",
  `0001,Lucía Ferrer,${schoolName},Primary 3,Elena Ferrer,${PARENT_EMAIL}`,
].join("\n");

/** Sets the password on the link's web page, then signs in on the app's sign-in screen. */
async function acceptInvitation(page, email, linkUrl) {
  const linkPage = await page.context().newPage();
  await linkPage.goto(linkUrl);
  await linkPage.getByLabel("New password").fill(PASSWORD);
  await getButton(linkPage, "Save password").click();
  await linkPage.getByRole("heading", { name: "Password saved" }).waitFor();
  await linkPage.close();
  await fillInput(page, "Email", email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await getButton(page, "Sign in").click();
}

async function addDeliveryAddress(page) {
  await getButton(page, "Add an address").click();
  await page.getByLabel("Street and number").fill("Calle Mayor 1");
  await page.getByLabel("Postcode").fill("28013");
  await page.getByLabel("Town or city").fill("Madrid");
  await page.getByLabel("Province").fill("Madrid");
  await getButton(page, "Save address").click();
  await getButton(page, "Calle Mayor 1").waitFor();
}

test("the production server goes from an empty database to a paid order", async ({
  page,
  context,
  openApp,
  server,
  bank,
  mail,
  t,
}) => {
  test.slow();

  await test.step("the first administrator signs in", async () => {
    await openApp(null);
    await acceptInvitation(page, ADMIN.email, server.createAdmin(ADMIN));
    await expect(getText(page, "0 of 6 steps done")).toBeVisible();
  });

  await test.step("the administrator sets up the store and invites a family", async () => {
    await createSchool(page, t, { name: schoolName });
    await createSupplier(page, t, { name: supplierName, noticeEmail: SUPPLIER_EMAIL });
    await createBook(page, t, {
      name: bookName,
      price: "24,50",
      supplierName,
      schoolName,
      classroomUrl: "https://classroom.example/robotics",
    });
    await addBookListEntry(page, t, { schoolName, yearGroup: "Primary 3", bookName });
    await expect(getButton(page, "Primary 3")).toContainText("1 required€24.50");
    await importAndInviteFamily(page, t, FAMILY_FILE);

    await openTab(page, "More");
    await getButton(page, "Your account").click();
    await getButton(page, "Sign out").click();
    await confirmAction(page, "Sign out");
  });

  await test.step("the invited parent signs in and fills the cart", async () => {
    const invitation = await mail.waitForMail(PARENT_EMAIL, /Welcome/);
    await acceptInvitation(page, PARENT_EMAIL, invitation.link);
    await openCartWithBook(page, t, bookName);
    await addDeliveryAddress(page);
  });

  await test.step("the parent pays on the bank's page", async () => {
    const bankPageOpened = context.waitForEvent("page");
    await payWithTestCard(page, t);
    const bankPage = await bankPageOpened;
    await getButton(bankPage, "Approve").click();
    await expect(bankPage.getByRole("heading", { name: "Payment received" })).toBeVisible();
    const appLink = bankPage.getByRole("link", { name: "Open in the app" });
    await expect(appLink).toHaveAttribute("href", "cabas://cart");
    await bankPage.close();
  });

  await expect(getText(page, "Your payment went through")).toBeVisible();
  await expect(getText(page, "Licence pending")).toBeVisible();
  expect(await bank.listOperations()).toMatchObject([
    { type: "0", responseCode: "0000", amountCents: 2450 },
  ]);
  await mail.waitForMail(PARENT_EMAIL, /confirmed/);
  expect((await mail.waitForMail(SUPPLIER_EMAIL)).text).toContain(bookName);
});
