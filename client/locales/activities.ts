const en = {};

const es: typeof en = {};

export const activities = { en, es };
