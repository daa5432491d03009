export const languages = ['ar', 'en'] as const;
export type Language = (typeof languages)[number];
export type Bilingual = Record<Language, string>;

export function directionOf(language: Language): 'rtl' | 'ltr' {
    return language === 'ar' ? 'rtl' : 'ltr';
}

export function nameIn(language: Language, named: { name_en: string; name_ar: string }): string {
    return language === 'ar' ? named.name_ar : named.name_en;
}
