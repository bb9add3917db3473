import { buildList, createFakeApi } from "./fakeApi";
import { createFakeBarcodeScanner } from "./fakeBarcodeScanner";
import { SHOP_STAFF } from "./fixtures";
import { advanceTimers, renderApp } from "./renderApp";

export const POLO_BARCODE = "8412345678905";

export const POLO_M = {
  productId: "polo-1",
  name: "Polo",
  priceCents: 1650,
  variant: "M",
  onHand: 5,
  level: "normal",
};
export const POLO_L = { ...POLO_M, variant: "L", onHand: 1, level: "low" };

export const COUNTER_SALE = {
  id: "sale-1",
  number: 7,
  paymentMethod: "cash",
  totalCents: 1650,
  staffName: SHOP_STAFF.fullName,
  createdAt: "2027-09-08T08:00:00Z",
  lines: [
    { ...POLO_M, id: "line-1", qty: 1, unitCents: 1650, returnedQty: 0, isReplacement: false },
  ],
  returns: [],
};

export const DROP_OFF = {
  id: "return-1",
  number: "R-1001",
  orderNumber: "27-000012",
  pupilName: "Lucía Ferrer",
  name: "Polo",
  area: "uniform",
  variant: "M",
  qty: 1,
  reason: "Too small",
  kind: "return",
  status: "requested",
  refundCents: 1650,
  supplierName: "Textil Norte",
  createdAt: "2027-09-08T08:00:00Z",
};

export function createStaffApi() {
  const api = createFakeApi();
  api.respond("GET /staff/shop", { schoolName: "Monteverde", shopEnabled: true });
  api.respond("GET /staff/stock", ({ query: { barcode } }) => {
    if (barcode === undefined) return buildList([POLO_M, POLO_L]);
    return buildList(barcode === POLO_BARCODE ? [POLO_M] : []);
  });
  api.respond("POST /staff/sales", COUNTER_SALE);
  api.respond("GET /staff/sales/sale-1", COUNTER_SALE);
  api.respond("GET /staff/returns", buildList([DROP_OFF]));
  return api;
}

/** Renders a staff route and waits for its first responses. */
export async function renderStaffApp(url, { api = createStaffApi(), permission = "granted" } = {}) {
  const scanner = createFakeBarcodeScanner(permission);
  renderApp(url, { api, account: SHOP_STAFF, services: { barcodeScanner: scanner } });
  await advanceTimers(100);
  return { api, scanner };
}
