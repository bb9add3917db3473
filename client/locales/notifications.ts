const en = {};

const es: typeof en = {};

export const notifications = { en, es };
