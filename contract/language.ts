export const languages = ['ar', 'en'] as const;
export type Language = (typeof languages)[number];
export type Bilingual = Record<Language, string>;
export type Direction = 'ltr' | 'rtl';

export function directionOf(language: Language): Direction {
    return language === 'ar' ? 'rtl' : 'ltr';
}

export function nameIn(language: Language, named: { name_en: string; name_ar: string }): string {
    return language === 'ar' ? named.name_ar : named.name_en;
}
