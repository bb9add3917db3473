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
    refundedQty: 0,
    unclaimedQty: 1,
    isDeliveryAssumed: false,
    returnOptions: buildReturnOptions({
      canReturn: false,
      returnableQty: 0,
      returnDisabledReason: "Available for 30 days once your order is delivered",
    }),
    problemKinds: ["cancel"],
    ...overrides,
  };
}

export function buildReturnOptions(overrides = {}) {
  return {
    canReturn: true,
    returnableQty: 1,
    canExchange: true,
    variants: [],
    methods: ["shop", "parcel", "pickup"],
    handlesReturns: true,
    unitRefundCents: 3850,
    ...overrides,
  };
}

export function buildReturnRequest(overrides = {}) {
  return {
    id: "return-1",
    number: "R-1001",
    orderId: "order-1",
    orderNumber: "27-004790",
    orderLineId: "line-1",
    name: "Mathematics 4",
    area: "book",
    variant: "",
    pupilName: PUPIL.fullName,
    qty: 1,
    reason: "No longer needed",
    kind: "return",
    method: "shop",
    handler: "shop",
    status: "requested",
    isHeld: false,
    canWithdraw: true,
    refundCents: 3850,
    supplierName: "Distribuciones Atlas",
    schoolName: "Monteverde",
    createdAt: "2027-07-10T09:00:00Z",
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
    events: [
      {
        supplierId: "supplier-1",
        lineIds: ["line-1"],
        status: "paid",
        createdAt: "2027-07-02T16:04:00Z",
      },
    ],
    returns: [],
    problems: [],
    refunds: [],
    ...overrides,
  };
}
