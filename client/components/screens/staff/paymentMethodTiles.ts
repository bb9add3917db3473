export const PAYMENT_METHOD_TILES = {
  cash: { icon: "cash-outline", tone: "brand" },
  card: { icon: "card-outline", tone: "info" },
} as const;
