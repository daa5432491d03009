import { languages, type Language } from '@contract/language';

export type Words<Entries extends Record<string, { en: unknown }>> = { [Key in keyof Entries]: Entries[Key]['en'] };

/** Words are written side by side, so that neither language can lack one, and read one language at a time. */
export function defineWords<Entries extends Record<string, Record<Language, unknown>>>(
    entries: Entries
): Record<Language, Words<Entries>> {
    const inLanguage = (language: Language): unknown =>
        Object.fromEntries(Object.entries(entries).map(([key, entry]) => [key, entry[language]]));
    return Object.fromEntries(languages.map((language) => [language, inLanguage(language)])) as Record<
        Language,
        Words<Entries>
    >;
}
