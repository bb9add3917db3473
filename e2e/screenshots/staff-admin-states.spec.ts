import { clearSeed } from "../support/adminSteps";
import { test } from "../support/fixtures";
import {
  captureLoadingAndError,
  captureOffline,
  clearCacheOnLoad,
  retryRequests,
} from "../support/screenStates";
import { getText } from "../support/steps";

/** Selects the value of each `{parameter}` in the paths below. */
const PATH_PARAMETERS_QUERY = `
  SELECT slot.id AS slot, slot.activity_id AS activity,
    pupil.id AS pupil, pupil.school_id AS school,
    (SELECT start_year FROM school_years WHERE status = 'current') AS year,
    (SELECT id FROM accounts WHERE email = 'parent@cabas.example') AS parent,
    (SELECT id FROM suppliers WHERE name = 'Textil Norte') AS supplier,
    (SELECT id FROM products WHERE name = 'Short-sleeve polo') AS polo,
    (SELECT id FROM products WHERE name = 'English Explorer 1') AS book,
    (SELECT id FROM orders ORDER BY created_at LIMIT 1) AS order,
    (SELECT id FROM payments ORDER BY created_at LIMIT 1) AS payment,
    (SELECT id FROM counter_sales ORDER BY created_at LIMIT 1) AS sale
  FROM pupils pupil, activity_slots slot JOIN enrolments ON enrolments.slot_id = slot.id
  WHERE pupil.full_name = 'Lucía Ferrer'
  LIMIT 1`;

const BOOK_LIST_QUERY_STRING = "?schoolId={school}&schoolYear={year}&yearGroup=Primary 4";

/**
 * Each screen's path in the app, the API path that it reads if that differs, and the search text
 * of a screen that reads nothing without one.
 */
const SCREEN_PATHS = {
  stock: ["/staff", "/staff/stock"],
  "stock-history": ["/staff/stock-moves"],
  "counter-sale-search": ["/staff/counter-sale", "/staff/stock", "polo"],
  "counter-sales": ["/staff/sales"],
  "counter-sale-detail": ["/staff/sales/{sale}"],
  "returns-inbox": ["/staff/returns"],
  "admin-overview": ["/admin", "/admin/alerts"],
  "admin-alerts": ["/admin/alerts"],
  "admin-orders": ["/admin/orders"],
  "admin-order": ["/admin/orders/{order}"],
  "admin-payment": ["/admin/payments/{payment}"],
  "admin-returns": ["/admin/returns"],
  "admin-products": ["/admin/catalogue", "/admin/products"],
  "admin-product": ["/admin/products/{polo}"],
  "admin-licence-pools": ["/admin/catalogue?section=licences", "/admin/licence-pools"],
  "admin-book-lists": ["/admin/catalogue?section=bookLists", "/admin/book-lists"],
  "admin-book-list": [`/admin/book-list${BOOK_LIST_QUERY_STRING}`, "/admin/book-list-entries"],
  "admin-book-list-add": [`/admin/book-list/add${BOOK_LIST_QUERY_STRING}`, "/admin/products"],
  "admin-book-list-copy": [
    `/admin/book-list/copy${BOOK_LIST_QUERY_STRING}`,
    "/admin/book-list-entries",
  ],
  "admin-pupils": ["/admin/pupils"],
  "admin-pupil": ["/admin/pupils/{pupil}"],
  "admin-link-parent": ["/admin/pupils/{pupil}/link", "/admin/parents"],
  "admin-parents": ["/admin/pupils?section=parents", "/admin/parents"],
  "admin-parent": ["/admin/people/{parent}", "/admin/accounts/{parent}"],
  "admin-link-pupil": ["/admin/people/{parent}/link", "/admin/pupils"],
  "admin-invitations": ["/admin/invitations", "/admin/school-invitations"],
  "admin-activities": ["/admin/activities"],
  "admin-activity": ["/admin/activities/{activity}"],
  "admin-roster": [
    "/admin/activities/{activity}/roster?slotId={slot}",
    "/admin/activities/{activity}/roster",
  ],
  "admin-enrol": [
    "/admin/activities/{activity}/enrol?slotId={slot}",
    "/admin/activities/{activity}",
  ],
  "admin-statement": ["/admin/activities/statement", "/admin/activity-statement"],
  "admin-schools": ["/admin/schools", "/schools"],
  "admin-suppliers": ["/admin/suppliers"],
  "admin-staff": ["/admin/staff"],
  "admin-year-groups": ["/admin/year-groups"],
  "import-choose-book": ["/admin/imports/licence-codes", "/admin/licence-pools"],
  rollover: ["/admin/rollover"],
  "rollover-pupils": ["/admin/rollover/pupils"],
  "rollover-schools": ["/admin/rollover/schools", "/admin/rollover"],
};

/** A form has no offline banner, so its offline state is the one without its record. */
const FORM_PATHS = {
  "admin-product-form": ["/admin/products/{polo}/edit", "/admin/products/{polo}"],
  "admin-barcode-form": ["/admin/products/{polo}/barcode", "/admin/products/{polo}"],
  "admin-pupil-form": ["/admin/pupils/{pupil}/edit", "/admin/pupils/{pupil}"],
  "admin-parent-form": ["/admin/people/{parent}/edit", "/admin/accounts/{parent}"],
  "admin-activity-form": ["/admin/activities/{activity}/edit", "/admin/activities/{activity}"],
  "admin-school-form": ["/admin/schools/{school}"],
  "admin-supplier-form": ["/admin/suppliers/{supplier}"],
  "admin-year-group-order": ["/admin/year-groups/order", "/admin/year-groups"],
  "admin-new-product": ["/admin/products/new", "/schools"],
  "admin-new-pupil": ["/admin/pupils/new", "/admin/year-groups"],
  "admin-new-activity": ["/admin/activities/new", "/schools"],
  "admin-new-staff": ["/admin/staff/new", "/schools"],
  "import-codes": ["/admin/imports/licence-codes?productId={book}", "/admin/products/{book}"],
  "import-book-lists": ["/admin/imports/book-lists", "/admin/rollover"],
};

async function resolvePaths(server, templates) {
  const [parameters] = await server.runSql(PATH_PARAMETERS_QUERY);
  return templates.map((template) => template.replace(/{(\w+)}/g, (_, name) => parameters[name]));
}

for (const [name, templates] of Object.entries({ ...SCREEN_PATHS, ...FORM_PATHS })) {
  test(`${name}: loading, error and offline`, async ({ page, server, openApp, capture, t }) => {
    const fixtures = { page, server, openApp, capture, t };
    const [appPath, apiPath = appPath, search] = await resolvePaths(server, templates);
    const login = appPath.startsWith("/staff") ? "shop" : "admin";
    await clearCacheOnLoad(page, (await server.signIn(login)).session.account);
    if (search) page.on("load", () => page.getByRole("searchbox").fill(search));

    await captureLoadingAndError(fixtures, { name, login, appPath, apiPath });

    if (name in SCREEN_PATHS) await retryRequests(fixtures);
    await captureOffline(fixtures, name);
  });
}

test("an administrator's empty lists", async ({ page, server, openApp, capture, t }) => {
  await clearSeed(server);
  for (const [name, titleKey] of [
    ["alerts", "overview.alerts.empty.title"],
    ["orders", "orders.empty.title"],
    ["returns", "adminReturns.open.empty"],
    ["catalogue", "adminCatalogue.empty.title"],
    ["activities", "adminActivities.empty.title"],
    ["schools", "adminSettings.schools.empty.title"],
  ]) {
    await openApp("admin", `/admin/${name}`);
    await getText(page, t(titleKey)).waitFor();
    await capture(`admin-${name}-empty`);
  }
});
