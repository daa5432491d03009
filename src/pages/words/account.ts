import { defineWords } from './define';

export const accountWords = defineWords({
    signIn: { en: 'Sign in', ar: 'سجّل دخول' },
    signInHint: {
        en: 'We send you a code, so there is no password. Traders never see your number or e-mail.',
        ar: 'هنبعت لك كود، من غير باسورد. التجار ما بيشوفوش رقمك ولا إيميلك.'
    },
    identifier: { en: 'Mobile number or e-mail', ar: 'رقم الموبايل أو الإيميل' },
    sendCode: { en: 'Send the code', ar: 'ابعت الكود' },
    codeTitle: { en: 'Type the code', ar: 'اكتب الكود' },
    codeSentTo: { en: 'We sent 6 digits to', ar: 'بعتنا 6 أرقام على' },
    code: { en: 'Code', ar: 'الكود' },
    resend: { en: 'Send a new code', ar: 'ابعت كود جديد' },
    resendTooSoon: {
        en: 'A code is already on its way. You can ask for another 30 seconds after it.',
        ar: 'في كود اتبعت خلاص. تقدر تطلب غيره بعده بـ 30 ثانية.'
    },
    changeIdentifier: { en: 'Use another number', ar: 'غيّر الرقم' },
    nameTitle: { en: 'What should traders call you?', ar: 'التجار ينادوك بإيه؟' },
    name: { en: 'First name', ar: 'اسمك الأول' },
    nameHint: { en: 'Traders see your first name and city only.', ar: 'التجار بيشوفوا اسمك الأول ومدينتك بس.' },
    proceed: { en: 'Continue', ar: 'كمّل' },
    save: { en: 'Save', ar: 'احفظ' },
    saved: { en: 'Saved.', ar: 'اتحفظ.' },
    signedInAs: { en: 'Signed in as', ar: 'داخل بـ' },
    signOut: { en: 'Sign out', ar: 'تسجيل خروج' }
});
