import { fillInput, navigateBack } from "../support/adminSteps";
import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/steps";

test("an administrator resolves an overdue shipment from its alert", async ({
  page,
  openApp,
  t,
}) => {
  await openApp("admin", "/admin");
  await getButton(page, "See all").click();
  await getButton(page, "hasn't shipped").click();

  await getButton(page, "Mark shipped").click();
  await fillInput(page, "Carrier and tracking number", "SEUR 4471");
  await page.getByRole("dialog").getByRole("button", { name: "Mark shipped" }).click();

  await expect(getText(page, "Tracking · SEUR 4471")).toBeVisible();
  await expect(getText(page, "Carmen Ibáñez ·")).toBeVisible();
  await navigateBack(page, t);
  await expect(getButton(page, "licence pending")).toBeVisible();
  await expect(getButton(page, "hasn't shipped")).toHaveCount(0);
});
