import type { Bilingual, Language } from './language';

/** What can be wrong with one field. A schema's issue carries the key; the reader gets the sentence. */
const problems = {
    required: { en: 'Fill this in.', ar: 'لازم تملا الخانة دي.' },
    invalid: { en: 'This value is not accepted.', ar: 'القيمة دي مش مقبولة.' },
    too_short: { en: 'Use at least {n} characters.', ar: 'عدد الحروف لازم يكون {n} أو أكتر.' },
    too_long: { en: 'Use at most {n} characters.', ar: 'عدد الحروف لازم ما يزيدش عن {n}.' },
    too_many: { en: 'Choose at most {n}.', ar: 'أقصى عدد {n}.' },
    not_a_number: { en: 'Type one whole number in digits.', ar: 'اكتب رقم واحد صحيح بالأرقام.' },
    price_required: { en: 'Type the price.', ar: 'اكتب السعر.' },
    price_fraction: { en: 'Whole pounds only, without piastres.', ar: 'السعر بالجنيه بس، من غير قروش.' },
    price_ambiguous: {
        en: 'This could be {n} or a smaller amount. Type the digits alone, without a dot or comma.',
        ar: 'الرقم ده ممكن يبقى {n} أو مبلغ أصغر. اكتب الأرقام بس من غير نقطة أو فاصلة.'
    },
    price_currency: { en: 'Type the price in Egyptian pounds.', ar: 'اكتب السعر بالجنيه المصري.' },
    price_range: {
        en: 'The price must be from 1 to 10,000,000 pounds.',
        ar: 'السعر لازم يكون من 1 لحد 10,000,000 جنيه.'
    },
    warranty_range: { en: 'The warranty must be from 0 to 365 days.', ar: 'الضمان لازم يكون من 0 لحد 365 يوم.' },
    warranty_days: { en: 'Type the number of days, such as 14.', ar: 'اكتب عدد الأيام، زي 14.' },
    status_with_terms: {
        en: 'Change the terms or the status, not both at once.',
        ar: 'غيّر تفاصيل العرض أو حالته، مش الاتنين مع بعض.'
    },
    year_digits: { en: 'Type the year in four digits, such as 2015.', ar: 'اكتب السنة أربع أرقام، زي 2015.' },
    year_single: { en: "Type one year: the car's own.", ar: 'اكتب سنة واحدة بس، سنة موديل العربية.' },
    year_range: { en: 'The year must be from 1970 to {n}.', ar: 'السنة لازم تكون من 1970 لحد {n}.' },
    year_order: { en: 'The last year cannot come before the first.', ar: 'آخر سنة ما ينفعش تكون قبل أول سنة.' },
    code_digits: { en: 'The code has 6 digits.', ar: 'الكود 6 أرقام.' },
    phone_short: { en: 'This number is too short.', ar: 'الرقم ده ناقص.' },
    phone_long: { en: 'This is too long for one number.', ar: 'الرقم ده أطول من اللازم. اكتب رقم واحد بس.' },
    phone_area_code: { en: 'Start with the area code, such as 02.', ar: 'اكتب كود المحافظة الأول، زي 02.' },
    phone_invalid: { en: 'This is not a phone number. Check its digits.', ar: 'رقم التليفون مش صحيح. راجع أرقامه.' },
    phone_landline: {
        en: 'A landline gets no SMS. Use a mobile number.',
        ar: 'الأرضي ما بيستقبلش رسايل. اكتب رقم موبايل.'
    },
    email_invalid: { en: 'This is not an e-mail address.', ar: 'الإيميل ده مش صحيح.' },
    brand_required: { en: 'Choose at least one brand.', ar: 'اختار ماركة واحدة على الأقل.' },
    brand_unknown: { en: 'Choose a brand from the list.', ar: 'اختار ماركة من القايمة.' },
    pin_incomplete: { en: 'A pin needs both latitude and longitude.', ar: 'الموقع محتاج خط الطول وخط العرض مع بعض.' },
    photo_unknown: { en: 'A photo is no longer stored. Add it again.', ar: 'في صورة ما بقتش موجودة. ضيفها تاني.' },
    cursor_invalid: { en: 'This page marker is not valid. Start again.', ar: 'علامة الصفحة مش صحيحة. ابدأ من الأول.' }
} satisfies Record<string, Bilingual>;

export type ProblemKey = keyof typeof problems;
export type Problem = ProblemKey | `${ProblemKey}:${number}`;

export function isProblem(text: string): text is Problem {
    return Object.hasOwn(problems, text.split(':')[0] ?? '');
}

/** Anything that is not one of our keys, such as Zod's own wording, reads as "not accepted". */
export function describeProblem(problem: string, language: Language): string {
    const [key, figure = ''] = (isProblem(problem) ? problem : 'invalid').split(':');
    return problems[key as ProblemKey][language].replace('{n}', figure);
}
