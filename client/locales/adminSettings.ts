const en = {};

const es: typeof en = {};

export const adminSettings = { en, es };
