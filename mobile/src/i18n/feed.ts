export const feed = { en: {}, ar: {} };
