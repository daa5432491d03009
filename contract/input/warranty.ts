import { limits } from '../limits';
import { plainText, type Reading } from './reading';

const NONE = /^(?:(?:بدون|من ?غير|بلا|مفيش|ما ?فيش|لا ?يوجد|no|without)(?: ?(?:ضمان|warranty))?|لا|none)$/;
const WARRANTY_WORDS = /^(?:ضمان|تجربه|warranty) ?:? ?| ?(?:ضمان|تجربه|warranty)$/g;
const SPAN = /^(-?\d+)?[ -]?(\D*)$/;

// Arabic has a word of its own for two of each. A plural says nothing without its number.
const units = [
    { days: 1, one: ['يوم', 'يوما', 'day'], two: 'يومين', plural: ['', 'ايام', 'days'] },
    { days: 7, one: ['اسبوع', 'اسبوعا', 'week'], two: 'اسبوعين', plural: ['اسابيع', 'weeks'] },
    { days: 30, one: ['شهر', 'شهرا', 'month'], two: 'شهرين', plural: ['شهور', 'اشهر', 'months'] },
    { days: 365, one: ['سنه', 'عام', 'year'], two: 'سنتين', plural: ['سنين', 'سنوات', 'years'] }
];

function daysOf(count: string | undefined, word: string): number | undefined {
    for (const { days, one, two, plural } of units) {
        if (one.includes(word)) return Number(count ?? 1) * days;
        if (count && plural.includes(word)) return Number(count) * days;
        if (!count && word === two) return 2 * days;
    }
    return undefined;
}

/** Empty means "not stated", which differs from 0, "no warranty". A month is 30 days. */
export function readWarrantyDays(typed: string | number): Reading<number | null> {
    const text = plainText(typed);
    if (text === '') return { value: null };
    if (NONE.test(text)) return { value: 0 };
    const [, count, word = ''] = SPAN.exec(text.replace(WARRANTY_WORDS, '')) ?? [];
    const days = daysOf(count, word);
    if (days === undefined) return { problem: 'warranty_days' };
    const { min, max } = limits.warrantyDays;
    return days >= min && days <= max ? { value: days } : { problem: 'warranty_range' };
}
