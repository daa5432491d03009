import type { Bilingual, Language } from './language';
import type { Availability } from './records/listing';
import type { Condition } from './records/offer';

/** Western digits in both languages. */
export function groupDigits(amount: number): string {
    return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatPrice(pounds: number, language: Language): string {
    return language === 'ar' ? `${groupDigits(pounds)} جنيه` : `EGP ${groupDigits(pounds)}`;
}

export const conditionLabels: Record<Condition, Bilingual> = {
    used_original: { en: 'Used original', ar: 'استيراد' },
    new: { en: 'New', ar: 'جديد' },
    refurbished: { en: 'Refurbished', ar: 'مجدد' }
};

export const availabilityLabels: Record<Availability, Bilingual> = {
    available: { en: 'Available', ar: 'متاحة' },
    reserved: { en: 'Reserved', ar: 'محجوزة' },
    sold: { en: 'Sold', ar: 'اتباعت' }
};

/** Arabic counts 3 to 10 of a thing with its plural, and more with its singular, in every hundred. */
export function takesArabicPlural(count: number): boolean {
    return count % 100 >= 3 && count % 100 <= 10;
}

export function formatWarranty(days: number, language: Language): string {
    if (language === 'en') return days === 0 ? 'No warranty' : `${days}-day warranty`;
    const fewest = ['من غير ضمان', 'ضمان يوم', 'ضمان يومين'][days];
    return fewest ?? `ضمان ${days} ${takesArabicPlural(days) ? 'أيام' : 'يوم'}`;
}
