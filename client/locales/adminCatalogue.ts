const en = {};

const es: typeof en = {};

export const adminCatalogue = { en, es };
