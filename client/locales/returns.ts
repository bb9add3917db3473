const en = {};

const es: typeof en = {};

export const returns = { en, es };
