const en = {};

const es: typeof en = {};

export const imports = { en, es };
