import { screen } from "expo-router/testing-library";

import { buildList, createDeferred } from "@/test/fakeApi";
import { ADMIN } from "@/test/fixtures";
import {
  buildAlertPage,
  COMPLETE_SETUP,
  createOverviewApi,
  renderOverviewApp,
} from "@/test/overviewFixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, setOnline } from "@/test/renderApp";

describeQueryStates("Overview", {
  account: ADMIN,
  createApi: createOverviewApi,
  url: "/admin",
  route: "GET /admin/alerts",
});

test.each([
  [{ kind: "licences_pending", subjectId: "polo" }, "/admin/imports/licence-codes?productId=polo"],
  [{ kind: "notice_failed", orderId: "order-1" }, "/admin/orders/order-1"],
  [{ kind: "refund_unresolved", paymentId: "payment-1" }, "/admin/payments/payment-1"],
])("the alert %o opens %s", async (alert, expectedUrl) => {
  renderOverviewApp("/admin", { "GET /admin/alerts": buildAlertPage(alert) });

  await pressControl(/Needs you/);

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

test("an unfinished first step opens its screen", async () => {
  renderOverviewApp("/admin", {
    "GET /admin/setup-progress": { ...COMPLETE_SETUP, hasSupplier: false },
  });

  await pressControl(/Add a supplier/);

  expect(screen).toHavePathname("/admin/suppliers");
});

test("the book list step opens the catalogue at its book lists", async () => {
  renderOverviewApp("/admin", {
    "GET /admin/setup-progress": { ...COMPLETE_SETUP, hasBookList: false },
  });

  await pressControl(/Fill a book list/);

  expect(await screen.findByRole("tab", { name: "Book lists" })).toBeSelected();
});

test("a report that has not loaded stops its skeleton when the device goes offline", async () => {
  renderOverviewApp("/admin", { "GET /admin/reports/sales": createDeferred().promise });
  await screen.findByText("Nothing needs you");

  await setOnline(false);

  expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();
});

test("a school with one incomplete pupil is not shown as 100%", async () => {
  const school = {
    schoolId: "school-1",
    schoolName: "Monteverde",
    pupilCount: 1000,
    completeCount: 999,
  };

  renderOverviewApp("/admin", { "GET /admin/reports/book-completion": buildList([school]) });

  expect(await screen.findByText("99%")).toBeOnTheScreen();
});

test("last quarter is exported from its first day to its last", async () => {
  const api = renderOverviewApp("/admin/accounting-export");
  jest.setSystemTime(new Date(2028, 1, 15));

  await pressControl("Last quarter", "radio");
  await pressControl("Export and share");

  const [request] = api.listRequests("GET /admin/accounting-export");
  expect(request.query).toEqual({ from: "2027-10-01", to: "2027-12-31" });
});
