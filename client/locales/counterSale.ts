const en = {};

const es: typeof en = {};

export const counterSale = { en, es };
