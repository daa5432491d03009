import { limits } from '../limits';
import { cleanLine, foldDigits } from '../text';
import type { Reading } from './reading';

function plain(typed: string | number): string {
    return foldDigits(cleanLine(String(typed))).toLowerCase();
}

export function readYear(typed: string | number): Reading<number> {
    const text = plain(typed).replace(/^(?:موديل|model) ?| ?م$/g, '');
    if (text === '') return { problem: 'required' };
    if (!/^\d{4}$/.test(text)) return { problem: 'year_digits' };
    const year = Number(text);
    const lastYear = new Date().getFullYear() + 1;
    return year >= limits.firstYear && year <= lastYear ? { value: year } : { problem: `year_range:${lastYear}` };
}

/** Empty means "not stated", which differs from 0, "no warranty". */
export function readWarrantyDays(typed: string | number): Reading<number | null> {
    const text = plain(typed);
    if (text === '') return { value: null };
    const digits = /^(-?\d+) ?(?:يوما?|[اأ]يام|days?)?$/.exec(text)?.[1];
    if (digits === undefined) return { problem: 'not_a_number' };
    const days = Number(digits);
    const { min, max } = limits.warrantyDays;
    return days >= min && days <= max ? { value: days } : { problem: 'warranty_range' };
}

export function readSignInCode(typed: string | number): Reading<string> {
    const digits = plain(typed).replace(/[ -]/g, '');
    return /^\d+$/.test(digits) && digits.length === limits.code.digits
        ? { value: digits }
        : { problem: 'code_digits' };
}
