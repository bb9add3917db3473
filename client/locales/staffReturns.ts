const en = {};

const es: typeof en = {};

export const staffReturns = { en, es };
