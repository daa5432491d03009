import { defineWords } from './define';

export const commonWords = defineWords({
    tagline: {
        en: 'Imported used car parts, priced by the traders who hold them.',
        ar: 'قطع غيار استيراد، بأسعار من التجار اللي عندهم البضاعة.'
    },
    skip: { en: 'Skip to the content', ar: 'روح للمحتوى' },
    mainMenu: { en: 'Main menu', ar: 'القايمة الرئيسية' },
    aboutMenu: { en: 'About the market', ar: 'عن السوق' },
    otherLanguage: { en: 'عربي', ar: 'English' },
    parts: { en: 'Parts', ar: 'القطع' },
    requests: { en: 'Requests', ar: 'طلباتي' },
    chats: { en: 'Chats', ar: 'المحادثات' },
    account: { en: 'My account', ar: 'حسابي' },
    ask: { en: 'Ask for a part', ar: 'اطلب قطعة' },
    forMerchants: { en: 'For merchants', ar: 'للتجار' },
    privacy: { en: 'Privacy', ar: 'الخصوصية' },
    deletion: { en: 'Delete my data', ar: 'حذف بياناتي' },
    brand: { en: 'Brand', ar: 'الماركة' },
    model: { en: 'Model', ar: 'الموديل' },
    year: { en: 'Year', ar: 'سنة الصنع' },
    city: { en: 'City', ar: 'المدينة' },
    condition: { en: 'Condition', ar: 'الحالة' },
    optional: { en: '(optional)', ar: '(اختياري)' },
    cancel: { en: 'Cancel', ar: 'رجوع' },
    photo: { en: 'Photo', ar: 'صورة' },
    pages: { en: 'Pages', ar: 'الصفحات' },
    nextPage: { en: 'Next page', ar: 'الصفحة اللي بعدها' },
    firstPage: { en: 'Back to the newest', ar: 'ارجع للأحدث' },
    browse: { en: 'Browse parts', ar: 'اتفرّج على القطع' },
    tryAgain: { en: 'Try again', ar: 'جرّب تاني' },
    noSuchPage: { en: 'There is no such page', ar: 'الصفحة دي مش موجودة' },
    noSuchPageHint: { en: 'Check the address, or search for your part.', ar: 'راجع اللينك، أو دوّر على قطعتك.' },
    unsent: { en: 'This is not sent yet', ar: 'لسه ما اتبعتش' },
    unsentHint: {
        en: 'What you typed is kept on this page. Leave it open, and send again.',
        ar: 'اللي كتبته محفوظ في الصفحة دي. سيبها مفتوحة وابعت تاني.'
    },
    signInAside: { en: 'Sign in, in a new tab', ar: 'سجّل دخول في صفحة جديدة' },
    photosAgain: { en: 'Choose any photos again', ar: 'لو كان في صور، اختارها تاني' },
    sendAgain: { en: 'Send again', ar: 'ابعت تاني' },
    failed: { en: 'That did not work', ar: 'العملية ما تمّتش' }
});
