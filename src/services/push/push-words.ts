import { conditionLabels, formatPrice, takesArabicPlural } from '@contract/format';
import type { Bilingual, Language } from '@contract/language';
import type { PushContent } from '@contract/socket';
import type { PushJob } from './push-queue';
import type { PushFacts } from './push-read.service';

const words = {
    offer_new: { en: 'New offer', ar: 'جالك عرض جديد' },
    offer_changed: { en: 'Offer changed', ar: 'العرض اتعدّل' },
    offer_accepted: { en: 'Your offer was accepted', ar: 'الزبون وافق على عرضك' },
    request_reopened: { en: 'A request is open again', ar: 'الطلب اتفتح تاني، تقدر تسعّره' },
    shop_approved: { en: 'Your shop is approved', ar: 'محلك اتوافق عليه' },
    startPricing: { en: 'Open the requests and add your prices.', ar: 'افتح الطلبات وابدأ سعّر.' },
    message: { en: 'New message', ar: 'رسالة جديدة' },
    photo: { en: 'Photo', ar: 'صورة' },
    latest: { en: 'Latest', ar: 'آخرهم' }
} satisfies Record<string, Bilingual>;

function countNewRequests(count: number, language: Language): string {
    if (language === 'en') return count === 1 ? 'New request' : `${count} new requests`;
    if (count <= 2) return count === 1 ? 'طلب جديد' : 'طلبين جداد';
    return `${count} ${takesArabicPlural(count) ? 'طلبات جديدة' : 'طلب جديد'}`;
}

const joined = (...parts: string[]): string => parts.filter(Boolean).join(' · ');

export function wordPush(job: PushJob, facts: PushFacts): PushContent {
    const { language, requestId, offerId, conversationId, senderName, partName } = facts;
    const part = joined(partName, facts.car);
    switch (job.kind) {
        case 'offer_new':
        case 'offer_changed':
        case 'offer_accepted':
            return {
                title: `${words[job.kind][language]}: ${formatPrice(facts.price, language)}`,
                body: joined(
                    part,
                    conditionLabels[facts.condition][language],
                    job.kind === 'offer_accepted' ? '' : senderName
                ),
                // The app's offer screen is the merchant's own, so a customer is taken to the thread.
                data: { opens: job.kind === 'offer_accepted' ? 'offer' : 'thread', requestId, offerId, conversationId }
            };
        case 'message':
            return {
                title: joined(senderName || words.message[language], partName),
                body: facts.messageKind === 'image' ? joined(words.photo[language], facts.preview) : facts.preview,
                data: { opens: 'thread', requestId, conversationId }
            };
        case 'request_reopened':
            return { title: words.request_reopened[language], body: part, data: { opens: 'request', requestId } };
        case 'new_requests':
            return {
                title: countNewRequests(job.count, language),
                body: job.count === 1 ? part : `${words.latest[language]}: ${part}`,
                data: job.count === 1 ? { opens: 'request', requestId } : { opens: 'feed' }
            };
        case 'shop_approved':
            return {
                title: words.shop_approved[language],
                body: words.startPricing[language],
                data: { opens: 'feed' }
            };
    }
}
