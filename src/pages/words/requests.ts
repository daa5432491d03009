import { takesArabicPlural } from '@contract/format';
import type { Bilingual } from '@contract/language';
import type { RequestStatus } from '@contract/records/request';
import { defineWords } from './define';

export const requestStatusLabels: Record<RequestStatus, Bilingual> = {
    open: { en: 'Open', ar: 'مفتوح' },
    fulfilled: { en: 'Agreed', ar: 'اتفقت عليه' },
    closed: { en: 'Closed', ar: 'مقفول' },
    expired: { en: 'Expired', ar: 'مدته خلصت' }
};

function offersInArabic(count: number): string {
    return ['مفيش عروض', 'عرض واحد', 'عرضين'][count] ?? `${count} ${takesArabicPlural(count) ? 'عروض' : 'عرض'}`;
}

export const requestWords = defineWords({
    formHint: {
        en: 'Traders who deal in your brand see it for 14 days and send you their prices.',
        ar: 'تجار ماركتك هيشوفوا الطلب لمدة 14 يوم ويبعتوا لك أسعارهم.'
    },
    chooseBrand: { en: 'Choose a brand', ar: 'اختار الماركة' },
    partName: { en: 'Part', ar: 'القطعة' },
    partNameHint: {
        en: 'Say left or right, front or rear. Once priced, the car and part name are public.',
        ar: 'حدّد يمين ولا شمال، أمامي ولا خلفي. بعد التسعير، العربية واسم القطعة بيظهروا للكل.'
    },
    yourCity: { en: 'Your city', ar: 'مدينتك' },
    description: { en: 'Details', ar: 'تفاصيل' },
    vin: { en: 'Chassis number', ar: 'رقم الشاسيه' },
    photos: { en: 'Photos', ar: 'صور' },
    photosHint: { en: 'Up to 4. They are never shown in public.', ar: 'لحد 4 صور، وما بتظهرش للعامة.' },
    keepPhoto: { en: 'Keep this photo', ar: 'خلّي الصورة دي' },
    post: { en: 'Send the request', ar: 'ابعت الطلب' },
    myRequests: { en: 'My requests', ar: 'طلباتي' },
    noRequests: { en: 'You have not asked for a part yet', ar: 'لسه ما طلبتش أي قطعة' },
    noRequestsHint: { en: 'Ask, and the prices will arrive here.', ar: 'اطلب قطعتك والأسعار هتوصلك هنا.' },
    offerCount: {
        en: (count: number) => ['No offers', '1 offer'][count] ?? `${count} offers`,
        ar: offersInArabic
    },
    openUntil: { en: 'Open until', ar: 'مفتوح لحد' },
    offers: { en: 'Offers', ar: 'العروض' },
    waiting: { en: 'Waiting for prices', ar: 'مستنيين الأسعار' },
    waitingHint: {
        en: 'Traders in your brand can see the request. Their offers will show here.',
        ar: 'طلبك ظاهر لتجار الماركة، وعروضهم هتظهر هنا.'
    },
    lowest: { en: 'Lowest price', ar: 'أقل سعر' },
    deletedAccount: { en: 'Deleted account', ar: 'حساب محذوف' },
    chat: { en: 'Chat', ar: 'كلّم المحل' },
    accept: { en: 'Accept', ar: 'وافق' },
    acceptQuestion: {
        en: 'The other offers will be declined, and you will see this shop’s phone.',
        ar: 'باقي العروض هتترفض، وهيظهر لك رقم المحل ده.'
    },
    acceptAt: { en: (price: string) => `Accept at ${price}`, ar: (price: string) => `موافق بسعر ${price}` },
    decline: { en: 'Decline', ar: 'ارفض' },
    declineQuestion: { en: 'You cannot accept this offer afterwards.', ar: 'مش هتقدر توافق على العرض ده بعد كده.' },
    declineYes: { en: 'Decline the offer', ar: 'ارفض العرض' },
    backOut: { en: 'Back out', ar: 'الغي الاتفاق' },
    backOutQuestion: {
        en: 'The shop will be told, and your request opens again if it still has time.',
        ar: 'هنبلّغ المحل، وطلبك هيتفتح تاني لو مدته لسه ما خلصتش.'
    },
    backOutYes: { en: 'Back out of the deal', ar: 'أيوه، الغي الاتفاق' },
    showOnMap: { en: 'Open in your map app', ar: 'افتح المكان في الخرايط' },
    close: { en: 'Close the request', ar: 'اقفل الطلب' },
    closeQuestion: {
        en: 'Traders will stop seeing it, and its offers will be declined.',
        ar: 'الطلب هيختفي من عند التجار، وعروضه هتترفض.'
    },
    closeYes: { en: 'Close it for good', ar: 'اقفله نهائي' },
    askAgain: { en: 'Ask again', ar: 'اطلبها تاني' }
});

export function photoTooLarge(megabytes: number): Bilingual {
    return {
        en: `A photo can be at most ${megabytes} MB and 50 megapixels.`,
        ar: `أقصى حجم للصورة ${megabytes} ميجابايت و50 ميجابكسل.`
    };
}
