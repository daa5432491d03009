export const offers = { en: {}, ar: {} };
