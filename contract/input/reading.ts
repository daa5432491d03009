import type { Problem } from '../problems';
import { cleanLine, foldDigits } from '../text';

/** What a parser makes of typed text: the value, or the reason that it refuses to guess. */
export type Reading<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

// Vowel marks, the stretching stroke and joiners change no word.
const ORNAMENTS = /[\u064b-\u0652\u0640]|\u200c|\u200d/g;

/** One spelling of typed text for the parsers to match: Western digits, lower case, bare Arabic letters. */
export function plainText(typed: string | number): string {
    return foldDigits(cleanLine(String(typed).replace(ORNAMENTS, '')))
        .toLowerCase()
        .replace(/[أإآ]/g, 'ا')
        .replace(/ة/g, 'ه')
        .replace(/[ىی]/g, 'ي')
        .replace(/[‐-―−]/g, '-');
}
