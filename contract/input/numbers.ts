import { limits } from '../limits';
import { plainText, type Reading } from './reading';

const YEAR_WORDS = /^(?:موديل|مديل|سنه|عام|م|model|year) ?:? ?| ?(?:م|ميلادي|موديل|model)$/g;

export function readYear(typed: string | number): Reading<number> {
    const text = plainText(typed);
    if (text === '') return { problem: 'required' };
    const digits = text.replace(YEAR_WORDS, '');
    if (/^\d{4}\D+\d{2,4}$/.test(digits)) return { problem: 'year_single' };
    if (!/^\d{4}$/.test(digits)) return { problem: 'year_digits' };
    const year = Number(digits);
    const lastYear = new Date().getFullYear() + 1;
    return year >= limits.firstYear && year <= lastYear ? { value: year } : { problem: `year_range:${lastYear}` };
}

/** The code alone, however it is spaced, or a pasted message that holds just one. */
export function readSignInCode(typed: string | number): Reading<string> {
    const runs = (plainText(typed).match(/\d(?:[ -]{0,3}\d)*/g) ?? []).map((run) => run.replace(/\D/g, ''));
    const [code, another] = new Set(runs.filter((run) => run.length === limits.code.digits));
    return code && !another ? { value: code } : { problem: 'code_digits' };
}
