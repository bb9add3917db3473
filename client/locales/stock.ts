const en = {};

const es: typeof en = {};

export const stock = { en, es };
