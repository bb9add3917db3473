const en = {};

const es: typeof en = {};

export const adminPeople = { en, es };
