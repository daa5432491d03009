import type { Bilingual } from './language';

export const errorCatalogue = {
    invalid_input: { status: 400, en: 'Check the marked fields.', ar: 'راجع الخانات اللي عليها علامة.' },
    malformed_request: { status: 400, en: 'The request could not be read.', ar: 'ما قدرناش نقرا الطلب.' },
    code_wrong: { status: 400, en: 'The code is wrong or has expired.', ar: 'الكود غلط أو مدته خلصت.' },
    use_email: {
        status: 400,
        en: 'We cannot text this number. Use your e-mail.',
        ar: 'مش هنقدر نبعت للرقم ده. استخدم الإيميل.'
    },
    use_phone: {
        status: 400,
        en: 'We cannot send e-mail. Use your mobile number.',
        ar: 'مش هنقدر نبعت إيميل. استخدم رقم الموبايل.'
    },
    photo_broken: { status: 400, en: 'This photo is damaged. Choose another.', ar: 'الصورة دي بايظة. اختار غيرها.' },
    signed_out: { status: 401, en: 'Sign in to continue.', ar: 'سجّل دخول عشان تكمّل.' },
    forbidden: { status: 403, en: 'You cannot do this.', ar: 'مش مسموح لك تعمل كده.' },
    tls_required: { status: 403, en: 'Use HTTPS.', ar: 'استخدم اتصال مشفّر (HTTPS).' },
    shop_required: { status: 403, en: 'Set up your shop first.', ar: 'سجّل محلك الأول.' },
    merchant_pending: { status: 403, en: 'Your shop is waiting for approval.', ar: 'محلك لسه مستني الموافقة.' },
    merchant_suspended: {
        status: 403,
        en: 'Your shop is suspended. You can read your chats, but not price or send messages.',
        ar: 'محلك موقوف. تقدر تقرا محادثاتك، بس ما تقدرش تسعّر أو تبعت رسايل.'
    },
    deletion_pending: {
        status: 403,
        en: 'You asked for this account to be deleted. You can sign up again once that is done, within 30 days.',
        ar: 'إنت طلبت حذف الحساب ده. تقدر تسجّل من جديد بعد ما الحذف يخلص، في خلال 30 يوم.'
    },
    not_found: { status: 404, en: 'This is no longer available.', ar: 'ده ما بقاش متاح.' },
    shop_exists: { status: 409, en: 'You already have a shop.', ar: 'عندك محل متسجّل بالفعل.' },
    request_unavailable: {
        status: 409,
        en: 'This request is no longer open: it was taken, closed or has expired.',
        ar: 'الطلب ده ما بقاش مفتوح: اتاخد أو اتقفل أو مدته خلصت.'
    },
    offer_state: {
        status: 409,
        en: 'This offer has moved on and cannot be changed so.',
        ar: 'حالة العرض اتغيّرت وما ينفعش التعديل ده.'
    },
    offer_changed: {
        status: 409,
        en: 'The shop changed this offer. Check the new terms before you accept.',
        ar: 'المحل عدّل العرض. شوف السعر والتفاصيل الجديدة قبل ما توافق.'
    },
    offer_unavailable: {
        status: 409,
        en: 'This offer cannot be accepted now.',
        ar: 'ما ينفعش توافق على العرض ده دلوقتي.'
    },
    too_large: { status: 413, en: 'This is too large to send.', ar: 'الحجم أكبر من المسموح.' },
    photo_too_large: {
        status: 413,
        en: 'A photo can be at most 5 MB and 50 megapixels.',
        ar: 'أقصى حجم للصورة 5 ميجابايت و50 ميجابكسل.'
    },
    unsupported_type: { status: 415, en: 'Send the body as JSON in UTF-8.', ar: 'ابعت البيانات بصيغة JSON.' },
    photo_type: { status: 415, en: 'Use a JPEG, PNG or WebP photo.', ar: 'استخدم صورة JPEG أو PNG أو WebP.' },
    rate_limited: {
        status: 429,
        en: 'Too many tries. Wait a little and try again.',
        ar: 'محاولات كتير. استنى شوية وجرّب تاني.'
    },
    internal: { status: 500, en: 'Something went wrong on our side. Try again.', ar: 'حصلت مشكلة عندنا. جرّب تاني.' },
    unavailable: {
        status: 503,
        en: 'The service is away for a moment. Try again.',
        ar: 'الخدمة واقفة لحظات. جرّب تاني.'
    }
} as const satisfies Record<string, Bilingual & { status: number }>;

export type ErrorCode = keyof typeof errorCatalogue;

export interface ErrorBody {
    /** `message` and the sentences in `fields` follow the call's Accept-Language. */
    error: { code: ErrorCode; message: string; fields?: Record<string, string> };
}
