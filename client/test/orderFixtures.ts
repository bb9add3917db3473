import { ADDRESS, PUPIL } from "./fixtures";

export function buildOrderLine(overrides = {}) {
  return {
    id: "line-1",
    productId: "maths",
    pupilId: PUPIL.id,
    pupilName: PUPIL.fullName,
    supplierId: "supplier-1",
    supplierName: "Distribuciones Atlas",
    name: "Mathematics 4",
    area: "book",
    variant: "",
    qty: 1,
    unitCents: 3850,
    lineStatus: "paid",
    ...overrides,
  };
}

export function buildOrder(overrides = {}) {
  return {
    id: "order-1",
    number: "27-004790",
    status: "paid",
    totalCents: 3850,
    paymentRef: "7183ABCDEFGH",
    addressSnapshot: ADDRESS,
    createdAt: "2027-07-02T16:04:00Z",
    lines: [buildOrderLine()],
    events: [{ supplierId: "supplier-1", status: "paid", createdAt: "2027-07-02T16:04:00Z" }],
    ...overrides,
  };
}
