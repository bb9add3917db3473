import { createAdministrationApi } from "./administrationFixtures";
import { buildList } from "./fakeApi";
import { ADMIN, PARENT } from "./fixtures";
import { buildOrder } from "./orderFixtures";
import { renderApp } from "./renderApp";

export const COMPLETE_SETUP = {
  hasSchool: true,
  hasSupplier: true,
  hasProduct: true,
  hasBookList: true,
  hasPupil: true,
  hasInvitedParent: true,
};

export function buildAlertPage(overrides) {
  const alert = { id: "alert-1", title: "Needs you", body: "", createdAt: "2027-07-02T16:04:00Z" };
  return { ...buildList([{ ...alert, ...overrides }]), totalCount: 1 };
}

export function buildAdminOrder(orderOverrides = {}) {
  return {
    order: buildOrder(orderOverrides),
    buyer: PARENT,
    paymentId: "payment-1",
    hasUnresolvedRefund: false,
    notices: [],
    licences: [],
    actions: [],
  };
}

export function createOverviewApi() {
  const api = createAdministrationApi();
  api.respond("GET /admin/alerts", { ...buildList(), totalCount: 0 });
  api.respond("GET /admin/setup-progress", COMPLETE_SETUP);
  api.respond("GET /admin/reports/sales", buildList());
  api.respond("GET /admin/reports/book-completion", buildList());
  return api;
}

export function renderOverviewApp(url, responses = {}) {
  const api = createOverviewApi();
  for (const [route, response] of Object.entries(responses)) api.respond(route, response);
  renderApp(url, { api, account: ADMIN });
  return api;
}
