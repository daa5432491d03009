import { limits } from '../limits';
import { plainText, type Reading } from './reading';

const POUNDS = [
    'جني[هع](?:ات|ا)?(?: مصريا?)?',
    'ج ?\\.? ?م\\.?',
    'ج\\.?',
    'egp\\.?',
    'e£',
    '£e?',
    'l\\.? ?e\\.?',
    '(?:egyptian )?pounds?',
    'g[ei]?n(?:e|i|ee|ei)h'
].join('|');
const BEFORE = new RegExp(`^(?:(?:السعر|بسعر|سعر|price) ?:? ?|ب ?)?(?:(?:${POUNDS}) ?)?`);
const AFTER = new RegExp(`(?: ?(?:${POUNDS}))?(?: ?(?:فقط(?: لا ?غير)?|بس|only))?$`);
const OTHER_CURRENCY = /[$€¥]|usd|dollar|eur|aed|sar|دولار|يورو|درهم|ريال/;

// A "baku" is the market's word for a thousand.
const THOUSANDS = /^(?:(\d+)(?:\.(\d{1,2}))? ?(?:k|الا?ف|تلاف|باكو)|(الفين)|الف)(?: ?و ?(نص|ربع|[1-9]\d{1,2}))?$/;
const SHARES: Record<string, number> = { نص: 500, ربع: 250 };
// The grouping mark repeats, and a decimal mark after it must differ from it.
const GROUPED = /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const PLAIN = /^(\d+)(?:([.,])(\d*))?$/;
// The Arabic zero is drawn as a dot, and some type a dot for it.
const DOT_FOR_ZERO = /[٠-٩۰-۹]\.[٠۰]?(?![\d٠-٩۰-۹])/;

function inRange(pounds: number): Reading<number> {
    if (pounds > 0 && pounds % 1 > 0) return { problem: 'price_fraction' };
    return pounds >= limits.price.min && pounds <= limits.price.max ? { value: pounds } : { problem: 'price_range' };
}

function wholePounds(digits: string, fraction = ''): Reading<number> {
    return /[1-9]/.test(fraction) ? { problem: 'price_fraction' } : inRange(Number(digits.replace(/\D/g, '')));
}

function ambiguous(largerDigits: string): Reading<number> {
    const { value } = wholePounds(largerDigits);
    return { problem: value ? `price_ambiguous:${value}` : 'price_range' };
}

/** "3 آلاف ونص", "ألفين و200", "1.5k". */
function readThousands(amount: string): Reading<number> | undefined {
    const [matched, count, decimals, dual, rest] = THOUSANDS.exec(amount) ?? [];
    if (!matched || (decimals && rest)) return undefined;
    const beyond = rest ? (SHARES[rest] ?? Number(rest)) : Number((decimals ?? '').padEnd(3, '0'));
    return inRange(Number(count ?? (dual ? 2 : 1)) * 1000 + beyond);
}

function readDigits(amount: string, dotMayBeZero: boolean): Reading<number> {
    const [, whole = '', mark, fraction = ''] = PLAIN.exec(amount) ?? [];
    if (mark === '.' && dotMayBeZero) return ambiguous(`${whole}0${fraction}`);
    // "1.250" may be grouped or decimal, and so may "12,50".
    const mayBeGrouping = fraction.length === (mark === '.' ? 3 : 2);
    if (whole.length <= 3 && mayBeGrouping) return ambiguous(whole + fraction);

    const [, grouped, , groupedFraction] = GROUPED.exec(amount) ?? [];
    if (grouped) return wholePounds(grouped, groupedFraction);
    return whole && fraction.length <= 2 ? wholePounds(whole, fraction) : { problem: 'not_a_number' };
}

/** Whole pounds. Text with two readings is refused, with the reason. */
export function readPrice(typed: string | number): Reading<number> {
    if (typeof typed === 'number') return inRange(typed);
    const text = plainText(typed);
    if (text === '') return { problem: 'price_required' };
    if (OTHER_CURRENCY.test(text)) return { problem: 'price_currency' };
    const amount = text
        .replace(BEFORE, '')
        .replace(AFTER, '')
        .replace(/[٬،]/g, ',')
        .replace(/٫/g, '.')
        .replace(/’/g, "'");
    if (/^- ?\d/.test(amount)) return { problem: 'price_range' };
    return readThousands(amount) ?? readDigits(amount, DOT_FOR_ZERO.test(typed));
}
