const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
// Controls, direction marks and zero-width spaces arrive with pasted text. Joiners stay: emoji need them.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LINE_BREAKS = /\r\n?|[\v\f\x85\u2028\u2029]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Arabic, Persian and full-width digits become 0-9. Each of those blocks starts at a multiple of 16. */
export function foldDigits(text: string): string {
    return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

export function cleanParagraphs(text: string): string {
    return text.replace(LINE_BREAKS, '\n').replace(INVISIBLE, '').replace(LONE_SURROGATES, '').normalize('NFC').trim();
}

export function cleanLine(text: string): string {
    return cleanParagraphs(text).replace(/\s+/g, ' ');
}

/** Counts as PostgreSQL's char_length does, so that an emoji is one character on both sides. */
export function characterCount(text: string): number {
    return Array.from(text).length;
}

/** Keeps a phone number, VIN or price in its own order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
    return `\u2066${text}\u2069`;
}

/** Keeps what a user wrote, in either script, from reordering the words around it. */
export function isolate(text: string): string {
    return `\u2068${text}\u2069`;
}

/** Keeps a short phrase, such as a price and its currency, on one line. */
export function unbroken(text: string): string {
    return text.replaceAll(' ', '\u00a0');
}
