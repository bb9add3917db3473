import { ACTIVITY_YEAR } from "../support/activities";
import { test } from "../support/fixtures";
import { findPoloOrder } from "../support/orders";
import {
  captureLoadingAndError,
  captureOffline,
  clearCacheOnLoad,
  retryRequests,
} from "../support/screenStates";
import { findPupil, getText } from "../support/steps";

/** Each function resolves to the screen's path in the app and the API path that it reads. */
const PATH_RESOLVERS = {
  home: () => ["/", "/pupils"],
  orders: () => ["/orders", "/orders"],
  licences: () => ["/licences", "/licences"],
  account: () => ["/account", "/me"],
  inbox: () => ["/notifications", "/notifications"],
  addresses: () => ["/addresses", "/me/addresses"],
  activities: () => ["/activities", "/activities"],
  enrolments: () => ["/activities?view=enrolments", "/enrolments"],
  "school-activities": () => ["/school-activities", "/activities"],
  "book-list": async (parent) => {
    const { id } = await findPupil(parent, "Lucía");
    return [`/pupils/${id}`, `/pupils/${id}/book-list`];
  },
  order: async (parent) => {
    const { id } = await findPoloOrder(parent);
    return [`/orders/${id}`, `/orders/${id}`];
  },
  return: async (parent) => {
    const order = await parent.get(`/orders/${(await findPoloOrder(parent)).id}`);
    const { id } = order.returns[0];
    return [`/returns/${id}`, `/returns/${id}`];
  },
};

async function resolveLineFormPaths(parent, pathname) {
  const { id, lines } = await findPoloOrder(parent);
  return [`${pathname}?orderId=${id}&lineId=${lines[0].id}`, `/orders/${id}`];
}

/** A form has no offline banner, so its offline state is the one without its record. */
const FORM_PATH_RESOLVERS = {
  "address-form": async (parent) => {
    const [{ id }] = await parent.listItems("/me/addresses");
    return [`/addresses/${id}`, "/me/addresses"];
  },
  "return-request": (parent) => resolveLineFormPaths(parent, "/returns/new"),
  "problem-report": (parent) => resolveLineFormPaths(parent, "/problems/new"),
  "password-link": () => ["/password/any-token", "/auth/password-link"],
};

for (const [name, resolvePaths] of Object.entries({ ...PATH_RESOLVERS, ...FORM_PATH_RESOLVERS })) {
  test(`${name}: loading, error and offline`, async ({ page, server, openApp, capture, t }) => {
    const fixtures = { page, server, openApp, capture, t };
    const parent = await server.signIn("parent");
    const [appPath, apiPath] = await resolvePaths(parent);
    await clearCacheOnLoad(page, parent.session.account);

    await captureLoadingAndError(fixtures, { name, login: "parent", appPath, apiPath });

    if (name in PATH_RESOLVERS) await retryRequests(fixtures);
    await captureOffline(fixtures, name);
  });
}

test("another account's order", async ({ page, server, openApp, capture, t }) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent2", `/orders/${order.id}`);
  await getText(page, t("common.notFoundTitle")).waitFor();
  await capture("order-not-found");
});

test("activities without any to show", async ({ page, server, openApp, capture, t }) => {
  await server.setClock(`${ACTIVITY_YEAR}-08-01T10:00:00Z`);
  await openApp("parent", "/activities");
  await getText(page, t("activities.empty.title")).waitFor();
  await capture("activities-empty");

  await page.getByRole("tab", { name: t("activities.myEnrolments") }).click();
  await getText(page, t("activities.noEnrolments.title")).waitFor();
  await capture("enrolments-empty");

  await server.runSql("DELETE FROM pupil_parents");
  await page.reload();
  await getText(page, t("activities.noChildren.title")).waitFor();
  await capture("activities-no-children");
});

test("empty lists", async ({ page, server, openApp, capture, t }) => {
  await server.runSql(`
    DELETE FROM notifications; DELETE FROM addresses; DELETE FROM book_list_entries;
    UPDATE licences SET voided_at = now()`);
  const pupil = await findPupil(await server.signIn("parent2"), "Lucía");
  for (const [name, appPath, titleKey] of [
    ["book-list", `/pupils/${pupil.id}`, "bookList.empty.title"],
    ["orders", "/orders", "orders.empty.title"],
    ["licences", "/licences", "licences.empty.title"],
    ["inbox", "/notifications", "notifications.emptyTitle"],
    ["addresses", "/addresses", "addresses.emptyTitle"],
  ]) {
    await openApp("parent2", appPath);
    await getText(page, t(titleKey)).waitFor();
    await capture(`${name}-empty`);
  }
});
