export const chat = { en: {}, ar: {} };
