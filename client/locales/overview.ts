const en = {};

const es: typeof en = {};

export const overview = { en, es };
