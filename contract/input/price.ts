import { limits } from '../limits';
import { cleanLine, foldDigits } from '../text';
import type { Reading } from './reading';

const CURRENCY = /جنيه(?:ات|ا)?(?: مصر[يى])?|جني[ةهع]|ج ?\.? ?م\.?|ج\.?|egp|e£|£|l\.? ?e\.?|(?:egyptian )?pounds?/g;
const THOUSANDS_WORD = /^(\d+)(?:\.(\d{1,2}))? ?(?:k|[اأآ]لا?ف)$/;
// The grouping mark repeats, and a decimal mark after it must differ from it.
const GROUPED = /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const PLAIN = /^(\d+)(?:([.,])(\d*))?$/;

function inRange(pounds: number): Reading<number> {
    if (!Number.isInteger(pounds)) return { problem: 'price_fraction' };
    return pounds >= limits.price.min && pounds <= limits.price.max ? { value: pounds } : { problem: 'price_range' };
}

function wholePounds(digits: string, fraction = ''): Reading<number> {
    return /[1-9]/.test(fraction) ? { problem: 'price_fraction' } : inRange(Number(digits.replace(/\D/g, '')));
}

export function readPrice(typed: string | number): Reading<number> {
    if (typeof typed === 'number') return inRange(typed);
    const line = foldDigits(cleanLine(typed)).toLowerCase();
    if (line === '') return { problem: 'price_required' };
    const text = line
        .replace(CURRENCY, '|')
        .replace(/^\| ?| ?\|$/g, '')
        .replace(/[٬،]/g, ',')
        .replace(/٫/g, '.');
    if (/^[-−] ?\d/.test(text)) return { problem: 'price_range' };

    const [, thousands, share = ''] = THOUSANDS_WORD.exec(text) ?? [];
    if (thousands) return wholePounds(thousands + share.padEnd(3, '0'));

    const [, whole, mark, fraction = ''] = PLAIN.exec(text) ?? [];
    // "1.250" may be grouped or decimal, and so may "12,50".
    const mayBeGrouping = mark === '.' ? fraction.length === 3 : mark === ',' && fraction.length === 2;
    if (whole && whole.length <= 3 && mayBeGrouping) return { problem: `price_ambiguous:${Number(whole + fraction)}` };

    const [, grouped, , groupedFraction] = GROUPED.exec(text) ?? [];
    if (grouped) return wholePounds(grouped, groupedFraction);
    if (!whole) return { problem: 'not_a_number' };
    return fraction.length > 2 ? { problem: 'not_a_number' } : wholePounds(whole, fraction);
}
