import { conditionLabels, formatPrice, formatWarranty } from './format';
import type { Bilingual, Language } from './language';
import type { OfferEvent } from './records/chat';
import type { OfferStatus } from './records/offer';

export const offerStatusLabels: Record<OfferStatus, Bilingual> = {
    sent: { en: 'Sent', ar: 'مبعوت' },
    accepted: { en: 'Accepted', ar: 'مقبول' },
    sold: { en: 'Sold', ar: 'اتباع' },
    not_sold: { en: 'Not sold', ar: 'ما اتباعش' },
    rejected: { en: 'Rejected', ar: 'مرفوض' },
    withdrawn: { en: 'Withdrawn', ar: 'مسحوب' },
    expired: { en: 'Expired', ar: 'مدته خلصت' }
};

const openings: Record<OfferEvent['type'], Bilingual> = {
    offered: { en: 'Offered', ar: 'عرض سعر' },
    changed: { en: 'Changed to', ar: 'العرض اتعدّل لـ' },
    accepted: { en: 'Accepted at', ar: 'العرض اتقبل بسعر' },
    rejected: { en: 'Rejected at', ar: 'العرض اترفض بسعر' },
    withdrawn: { en: 'Withdrawn at', ar: 'العرض اتسحب بسعر' },
    sold: { en: 'Sold at', ar: 'اتباعت بسعر' },
    not_sold: { en: 'Not sold at', ar: 'البيع ما تمّش بسعر' }
};

/** For example "Offered EGP 1,250, used original". */
export function describeOfferEvent(event: OfferEvent, language: Language): string {
    const terms = [formatPrice(event.price, language), conditionLabels[event.condition][language].toLowerCase()];
    if (event.warrantyDays !== null) terms.push(formatWarranty(event.warrantyDays, language).toLowerCase());
    return `${openings[event.type][language]} ${terms.join(language === 'ar' ? '، ' : ', ')}`;
}
