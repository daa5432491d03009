import { isLatin, isNumber, withoutArticle } from './folding';
import { entries, lookUp, termNamed } from './lexicon';
import { plainTerm, type Term } from './term';

/** One word of a text, which may have been typed as several tokens. */
export interface Word {
    tokens: string[];
    /** Its meanings. An unknown word has one, a plain term of itself. */
    terms: Term[];
    isKnown: boolean;
}

const LONGEST_COMPOUND = 4;
const SHORTEST_HALF = 3;
const and: Word = { tokens: [], terms: [termNamed('and')], isKnown: true };

// Latin letters as they are said, folded. اي is said for three of them.
const LETTERS_SAID: Record<string, string> = {
    اي: 'eia',
    ايه: 'a',
    بي: 'b',
    سي: 'c',
    اف: 'f',
    جي: 'gj',
    اتش: 'h',
    كي: 'k',
    كيه: 'k',
    ال: 'l',
    ام: 'm',
    ان: 'n',
    كيو: 'q',
    اس: 's',
    في: 'v',
    دبليو: 'w',
    اكس: 'x'
};

/** "x trail", "اير باج", "فتحة السقف": tokens that are one word of the vocabulary when joined. */
function compoundAt(tokens: string[], at: number): Word | undefined {
    for (let length = Math.min(LONGEST_COMPOUND, tokens.length - at); length > 1; length--) {
        const run = tokens.slice(at, at + length);
        if (run.some((token, place) => isNumber(token) && isNumber(run[place + 1] ?? ''))) continue;
        const joined = run.join('');
        const bare = run.map(withoutArticle).join('');
        // Prefixes and endings are only taken off a long compound: "ب ورا" is not a Bora, nor "ريو s" a plural.
        const inflected = run.every((token) => token.length > 1) && !isNumber(run[length - 1] ?? '');
        const terms = (entries.get(joined) ?? entries.get(bare) ?? (inflected ? lookUp(joined) : undefined))?.terms;
        if (terms) return { tokens: run, terms, isKnown: true };
    }
    return undefined;
}

/** A few letters and a number are one code, joined or apart: E 200 is not a C200 with an E somewhere else. */
function codeAt(tokens: string[], at: number): Word | undefined {
    const [letters = '', number = ''] = tokens.slice(at, at + 2);
    if (!isNumber(number) || number.length > 3) return undefined;
    const isFree = letters.length === 1 || (letters.length <= 3 && !entries.has(letters));
    const said = Object.hasOwn(LETTERS_SAID, letters) ? [...(LETTERS_SAID[letters] ?? '')] : [];
    const codes = (isLatin(letters) && isFree ? [letters] : said).map((start) => start + number);
    const known = codes.map((code) => entries.get(code)).find(Boolean);
    // ال and في are far more often words than letters.
    if (!codes[0] || (!known && entries.get(letters)?.terms[0]?.role === 'grammar' && !isLatin(letters)))
        return undefined;
    return { tokens: [letters, number], terms: known?.terms ?? [plainTerm(codes[0])], isKnown: true };
}

function knownWord(token: string): Word[] | undefined {
    const found = lookUp(token);
    if (!found) return undefined;
    const word = { tokens: [token], terms: found.terms, isKnown: true };
    // A joined و or ب adds another thing: "باب بالزجاج" is a door, not a door's glass.
    return found.stem !== token && /^[وب]/.test(token) ? [and, word] : [word];
}

/** Two words typed without the space between them. */
function gluedWords(token: string): Word[] | undefined {
    for (let cut = token.length - SHORTEST_HALF; cut >= SHORTEST_HALF; cut--) {
        const [first, second] = [token.slice(0, cut), token.slice(cut)];
        if (!entries.has(first) || !entries.has(withoutArticle(second))) continue;
        const words = [first, second].flatMap((half) => knownWord(half) ?? []);
        if (words.every(({ terms }) => terms[0]?.role !== 'grammar')) return words;
    }
    return undefined;
}

function singleWords(token: string): Word[] {
    const unknown = { tokens: [token], terms: [plainTerm(withoutArticle(token))], isKnown: isNumber(token) };
    return knownWord(token) ?? gluedWords(token) ?? [unknown];
}

export function wordsOf(tokens: string[]): Word[] {
    const words: Word[] = [];
    for (let at = 0; at < tokens.length;) {
        const joined = compoundAt(tokens, at) ?? codeAt(tokens, at);
        words.push(...(joined ? [joined] : singleWords(tokens[at] ?? '')));
        at += joined?.tokens.length ?? 1;
    }
    return words;
}
