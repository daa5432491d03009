import { foldDigits } from '@contract/text';

// Hamza and madda on a letter are combining marks after decomposition, and go with the diacritics.
const UNWRITTEN = /[\p{M}\p{Cf}\u0640ء'’]/gu;
const SAME_LETTER: Record<string, string> = {
    ة: 'ه',
    ى: 'ي',
    ی: 'ي',
    ٱ: 'ا',
    ک: 'ك',
    گ: 'ج',
    چ: 'ج',
    پ: 'ب',
    ڤ: 'ف',
    ھ: 'ه',
    ہ: 'ه'
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');
const LITRES = /(?<![\d.])(\d)[.٫](\d)(?:l\b|(?![\d.]))/g;
// A slash or a dash lists things too, but not inside a short name such as A/C or X-Trail.
const LIST_MARKS = /[+&,،;؛]| [/–-] |(?<=\p{L}{3})\/(?=\p{L}{3})/gu;
const TOKEN = /\d+|[a-z]+|[^\P{L}a-z]+/gu;

// An article, alone or behind a preposition or "and". The longest comes first.
const ARTICLE = /^(?:و?(?:بال|لال|لل|ال)|فال|كال)(?=..)/;
const ONE_LETTER_PREFIX = /^[وبل](?=...)/;

/** Runs of digits, of Latin letters and of other letters, without the differences that are only spelling. */
export function tokensOf(text: string): string[] {
    const folded = foldDigits(text.normalize('NFKD'))
        .toLowerCase()
        .replace(UNWRITTEN, '')
        .replace(VARIANT_LETTERS, (letter) => SAME_LETTER[letter] ?? letter)
        .replace(/(\p{L})\1{2,}/gu, '$1$1')
        .replace(LITRES, '$1$200 ')
        .replace(LIST_MARKS, ' and ');
    return folded.match(TOKEN) ?? [];
}

export function keyOf(name: string): string {
    return tokensOf(name).join('');
}

export function isNumber(token: string): boolean {
    return /^\d+$/.test(token);
}

export function isLatin(token: string): boolean {
    return /^[a-z]/.test(token);
}

export function withoutArticle(token: string): string {
    return token.replace(ARTICLE, '');
}

/** What may stand behind a prefix. Only the vocabulary can tell which is a word: لانوس starts with ل, and النترا with ال. */
export function stemsOf(token: string): string[] {
    const bare = withoutArticle(token);
    const stems = bare === token ? [] : [bare, `ال${bare}`];
    if (ONE_LETTER_PREFIX.test(token)) stems.push(token.slice(1));
    // ل before a word that starts with ال or ل swallows a letter: للانسر, للنترا.
    if (token.startsWith('لل')) stems.push(`ل${bare}`);
    return stems;
}

const ENDINGS: [RegExp, string][] = [
    [/(?<=...)ies$/, 'y'],
    [/(?<=...)s$/, ''],
    [/(?<=..(?:x|ch|sh|ss))es$/, ''],
    [/(?<=...)(?:ات|تين|ا)$/, 'ه'],
    [/(?<=...)(?:ات|ين|ه)$/, ''],
    [/(?<=...)ه$/, 'ا'],
    [/(?<=...)ت$/, 'ه']
];

/** What a regular plural, a dual, a feminine or a word ending as it sounds may be a form of. */
export function baseFormsOf(token: string): string[] {
    return ENDINGS.filter(([ending]) => ending.test(token)).map(([ending, base]) => token.replace(ending, base));
}
