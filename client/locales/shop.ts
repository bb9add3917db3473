const en = {};

const es: typeof en = {};

export const shop = { en, es };
