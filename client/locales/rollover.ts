const en = {};

const es: typeof en = {};

export const rollover = { en, es };
