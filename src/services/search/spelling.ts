import { baseFormsOf, isLatin, withoutArticle } from './folding';
import { entries } from './lexicon';
import type { Term } from './term';

export interface Correction {
    term: Term;
    spelling: string;
    /** The same word as it sounds, or with two letters swapped. Any other edit may be a different word. */
    isSlip: boolean;
}

const SOUND_ALIKE = ['سصث', 'تطث', 'دضذ', 'زذظس', 'ضظ', 'كق', 'جغ', 'ckq', 'csz', 'iy', 'gj', 'bp', 'fv'];
const VOWEL = /[اويaeiouy]/;
const SHORTEST_WORD = 4;
const SHORTEST_OUTLINE = 4;
const [SLIP, OTHER_VOWEL, OTHER_EDIT] = [0, 1, 2];

const shortenings = (word: string): string[] => Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1));

/** Borrowed words have no settled vowels in Arabic letters, so their consonants are what names them. */
function outlineOf(word: string): string {
    return word
        .replace(/(?<=.)[اوي]|ه$/g, '')
        .replace(/[صث]/g, 'س')
        .replaceAll('ط', 'ت');
}

// Two words are one edit apart only if they, or each less one letter, are equal.
const neighbours = new Map<string, string[]>();
const order = new Map<string, number>();
for (const [key, { terms }] of entries) {
    if (key.length < SHORTEST_WORD - 1 || /\d/.test(key) || terms[0]?.role === 'grammar') continue;
    order.set(key, order.size);
    for (const form of new Set([key, ...shortenings(key), `=${outlineOf(key)}`]))
        neighbours.set(form, [...(neighbours.get(form) ?? []), key]);
}

/** How unlikely the one edit between two words is; undefined if it takes more than one. */
function editBetween(typed: string, known: string): number | undefined {
    const [short, long] = typed.length <= known.length ? [typed, known] : [known, typed];
    let at = 0;
    while (at < short.length && short[at] === long[at]) at++;
    const [was, is] = [short.charAt(at), long.charAt(at)];
    if (short.length < long.length) {
        if (short.slice(at) !== long.slice(at + 1)) return undefined;
        return is === long[at - 1] || (at > 0 && VOWEL.test(is)) ? SLIP : OTHER_EDIT;
    }
    if (short.slice(at + 1) !== long.slice(at + 1))
        return was === long[at + 1] && is === short[at + 1] && short.slice(at + 2) === long.slice(at + 2)
            ? SLIP
            : undefined;
    if (SOUND_ALIKE.some((letters) => letters.includes(was) && letters.includes(is))) return SLIP;
    return VOWEL.test(was) && VOWEL.test(is) ? OTHER_VOWEL : OTHER_EDIT;
}

function candidatesFor(word: string): { key: string; cost: number }[] {
    const near = [word, ...shortenings(word)].flatMap((form) => neighbours.get(form) ?? []);
    const candidates = near.flatMap((key) => {
        const edit = editBetween(word, key);
        // Among short words nearly every edit gives another word.
        const longEnough = Math.min(word.length, key.length) >= SHORTEST_WORD;
        const allowed = longEnough || (key.length > word.length && word.length >= SHORTEST_WORD - 1) || edit === SLIP;
        if (edit === undefined || !allowed || Math.max(word.length, key.length) < SHORTEST_WORD) return [];
        return [{ key, cost: edit + (word[0] === key[0] ? 0 : 0.5) }];
    });
    const outline = outlineOf(word);
    if (isLatin(word) || outline.length < SHORTEST_OUTLINE) return candidates;
    return [...candidates, ...(neighbours.get(`=${outline}`) ?? []).map((key) => ({ key, cost: OTHER_VOWEL }))];
}

/** The likeliest word of the vocabulary for one that is not in it. Numbers and codes are never corrected. */
export function correctionOf(typed: string, fits: (term: Term) => boolean = () => true): Correction | undefined {
    if (/\d/.test(typed)) return undefined;
    const forms = [...new Set([typed, withoutArticle(typed)])];
    for (const words of [forms, forms.flatMap(baseFormsOf)]) {
        const candidates = words
            .flatMap(candidatesFor)
            .sort((one, other) => one.cost - other.cost || (order.get(one.key) ?? 0) - (order.get(other.key) ?? 0));
        for (const { key, cost } of candidates) {
            const entry = entries.get(key);
            const term = entry?.terms.find(fits);
            if (entry && term) return { term, spelling: entry.spelling, isSlip: cost < OTHER_VOWEL };
        }
    }
    return undefined;
}
