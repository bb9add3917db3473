const en = {};

const es: typeof en = {};

export const adminActivities = { en, es };
