const en = {};

const es: typeof en = {};

export const adminOrders = { en, es };
