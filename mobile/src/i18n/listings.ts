export const listings = { en: {}, ar: {} };
