/**
 * An English name, and its other names between commas, the usual Arabic one first.
 * Words with a space between them may come in any order, and stand for all their synonyms.
 * Words with a hyphen between them are one word, written joined or apart.
 */
export type Names = Record<string, string>;

/** Every spelling of a model is one word, joined or apart. `Lancer > Puma` is a generation or a version. */
export type ModelsByBrand = Record<string, Names>;
