import { test } from "../support/fixtures";
import { findPoloOrder } from "../support/orders";
import { findPupil, getButton, getText, interceptRequests } from "../support/steps";

/** Makes each page load start without stored responses, which would replace the loading and error states. */
function clearCacheOnLoad(page, account) {
  return page.addInitScript((key) => localStorage.removeItem(key), `cabas.cache.${account.id}`);
}

/** Each function resolves to the screen's path in the app and the API path that it reads. */
const PATH_RESOLVERS = {
  home: () => ["/", "/pupils"],
  orders: () => ["/orders", "/orders"],
  licences: () => ["/licences", "/licences"],
  account: () => ["/account", "/me"],
  inbox: () => ["/notifications", "/notifications"],
  addresses: () => ["/addresses", "/me/addresses"],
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

for (const [name, resolvePaths] of Object.entries(PATH_RESOLVERS)) {
  test(`${name}: loading, error and offline`, async ({ page, server, openApp, capture, t }) => {
    const parent = await server.signIn("parent");
    const [appPath, apiPath] = await resolvePaths(parent);
    await clearCacheOnLoad(page, parent.session.account);
    await interceptRequests(page, server, apiPath);
    await openApp("parent", appPath);
    await page.getByRole("progressbar").first().waitFor();
    await capture(`${name}-loading`, { isLoading: true });

    await interceptRequests(page, server, apiPath, 500);
    await page.reload();
    const retryButton = getButton(page, t("common.retry"));
    await retryButton.waitFor();
    await capture(`${name}-error`);

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await retryButton.click();
    await retryButton.waitFor({ state: "hidden" });
    await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
    await page.context().setOffline(true);
    await getText(page, t("common.offlineTitle")).first().waitFor();
    await capture(`${name}-offline`);
  });
}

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
