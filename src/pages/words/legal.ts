import type { Bilingual } from '@contract/language';
import { defineWords } from './define';

export interface Clause {
    heading: Bilingual;
    points: Bilingual[];
}

export const privacyClauses: Clause[] = [
    {
        heading: { en: 'What we keep', ar: 'بنحتفظ بإيه' },
        points: [
            {
                en: 'Your name, your language, and the mobile number or e-mail that you sign in with.',
                ar: 'اسمك ولغتك، ورقم الموبايل أو الإيميل اللي بتدخل بيه.'
            },
            {
                en: 'Your requests, offers, photos and messages. Photos lose their location data when we store them.',
                ar: 'طلباتك وعروضك وصورك ورسايلك. بنشيل بيانات الموقع من الصور قبل ما نحفظها.'
            },
            {
                en: 'For a merchant: the shop’s name, phone, city, brands and halves, a token for notifications, and its location only if he pins it.',
                ar: 'للتاجر: اسم المحل ورقمه ومدينته وماركاته وأنصاصه، ورمز للإشعارات، وموقعه لو هو حدّده بنفسه بس.'
            }
        ]
    },
    {
        heading: { en: 'Who sees it', ar: 'مين بيشوف إيه' },
        points: [
            {
                en: 'Everyone sees a priced part: the car, part name, price, condition, warranty, availability, dates, the shop’s city and the offer’s first photo.',
                ar: 'أي حد بيشوف القطعة المتسعّرة: العربية واسم القطعة والسعر والحالة والضمان وهل هي متاحة، والتواريخ ومدينة المحل وأول صورة في العرض.'
            },
            {
                en: 'Approved merchants in your brand see your request, first name and city, and never your number or e-mail.',
                ar: 'التجار المعتمدين في ماركتك بيشوفوا طلبك واسمك الأول ومدينتك، وعمرهم ما يشوفوا رقمك أو إيميلك.'
            },
            {
                en: 'A customer sees the shop’s name and city on an offer, and its phone and pin once he accepts.',
                ar: 'الزبون بيشوف اسم المحل ومدينته على العرض، ورقمه وموقعه بعد ما يوافق.'
            },
            {
                en: 'A chat is open to its two sides only. It is the record of their agreement, so neither can edit or delete a message.',
                ar: 'المحادثة مفتوحة لطرفيها بس. وهي سجل الاتفاق، فمحدش منهم يقدر يعدّل رسالة أو يمسحها.'
            },
            {
                en: 'The market’s administrators can reach the stored data, to approve shops and carry out deletions.',
                ar: 'إدارة السوق تقدر توصل للبيانات المحفوظة، عشان توافق على المحلات وتنفّذ طلبات الحذف.'
            }
        ]
    },
    {
        heading: { en: 'Security, cookies and other services', ar: 'الأمان والكوكيز والخدمات التانية' },
        points: [
            { en: 'All traffic is encrypted in transit.', ar: 'كل البيانات بتتنقل مشفّرة.' },
            {
                en: 'Cookies keep you signed in and remember your language. This site has no advertising or analytics.',
                ar: 'الكوكيز بتحفظ دخولك ولغتك بس. الموقع مفيهوش إعلانات ولا أدوات تتبّع.'
            },
            {
                en: 'Sign-in codes and notifications pass through the services that deliver them. The merchant app may report crashes to Firebase Crashlytics, without personal fields, and shows the phone’s own map.',
                ar: 'أكواد الدخول والإشعارات بتعدّي على الخدمات اللي بتوصّلها. تطبيق التجار ممكن يبلّغ Firebase Crashlytics بالأعطال من غير بيانات شخصية، وبيعرض خريطة الموبايل نفسه.'
            }
        ]
    }
];

export const deletionClauses: Clause[] = [
    {
        heading: { en: 'As soon as you ask', ar: 'أول ما تطلب' },
        points: [
            {
                en: 'Your requests close, your offers are withdrawn and your listings are hidden.',
                ar: 'طلباتك بتتقفل، وعروضك بتتسحب، وقطعك المعروضة بتختفي.'
            },
            {
                en: 'You are signed out everywhere, and cannot sign in until the deletion is done.',
                ar: 'بتخرج من كل الأجهزة، وما تقدرش تدخل تاني لحد ما الحذف يخلص.'
            }
        ]
    },
    {
        heading: { en: 'Within 30 days', ar: 'في خلال 30 يوم' },
        points: [
            {
                en: 'We erase your name, number, e-mail, shop, location, photos, request details, chassis numbers, notes and the text of your messages.',
                ar: 'بنمسح اسمك ورقمك وإيميلك ومحلك وموقعك وصورك، وتفاصيل طلباتك وأرقام الشاسيه وملاحظاتك ونص رسايلك.'
            },
            {
                en: 'The other side of a chat keeps the part and its prices, under “Deleted account”.',
                ar: 'الطرف التاني في المحادثة بيفضل عنده اسم القطعة وأسعارها، باسم «حساب محذوف».'
            }
        ]
    }
];

export const legalWords = defineWords({
    runBy: { en: 'Answerable for this market and your data:', ar: 'المسؤول عن السوق وعن بياناتك:' },
    signInFirst: { en: 'Sign in to ask for deletion', ar: 'سجّل دخول عشان تطلب الحذف' },
    inTheApp: {
        en: 'Merchants can also ask in the app, under Profile.',
        ar: 'التجار يقدروا كمان يطلبوا الحذف من حسابهم في التطبيق.'
    },
    askDeletion: { en: 'Request data deletion', ar: 'اطلب حذف بياناتي' },
    deletionQuestion: { en: 'This cannot be undone.', ar: 'الخطوة دي ما ينفعش ترجع فيها.' },
    deletionYes: { en: 'Yes, delete my data', ar: 'أيوه، احذف بياناتي' },
    received: {
        en: 'We have your request and have signed you out. Your data will be erased within 30 days.',
        ar: 'طلبك وصلنا وسجّلنا خروجك. بياناتك هتتمسح في خلال 30 يوم.'
    }
});
