import { baseFormsOf, isLatin, isNumber, keyOf, stemsOf, tokensOf } from './folding';
import { isCar, plainTerm, type Role, type Section, type Term } from './term';
import * as vocabulary from './vocabulary';
import type { Names } from './vocabulary/shapes';

/** Words that name one part together, in any order. */
export interface Phrase {
    term: Term;
    words: Term[];
    /** The word that says what kind of thing it is: a window switch is a switch, and no window. */
    kind?: Term;
    /** Of two phrases that want the same word, the lower rank gets it. */
    rank: number;
}

interface Entry {
    /** The vocabulary's own spelling, to show in a correction. */
    spelling: string;
    /** More than one for a word such as "seat". */
    terms: Term[];
}

export const entries = new Map<string, Entry>();
export const phrasesByWord = new Map<Term, Phrase[]>();
const termsByLexeme = new Map<string, Term>();
const namedTerms: { term: Term; names: string[] }[] = [];

const listOf = (names: string): string[] => names.split(', ').filter(Boolean);

function define(sign: string, role: Role, name: string): Term {
    const key = keyOf(name);
    const lexeme = isNumber(key) ? key : sign + key;
    const term = termsByLexeme.get(lexeme) ?? { lexeme, role, name, related: [], broader: [] };
    termsByLexeme.set(lexeme, term);
    return term;
}

function spell(spelling: string, term: Term): void {
    const entry = entries.get(keyOf(spelling)) ?? { spelling, terms: [] };
    if (!entry.terms.includes(term)) entry.terms.push(term);
    entries.set(keyOf(spelling), entry);
}

/** A word inside a longer name. If nothing else defines it, it becomes known as itself. */
function wordOf(spelling: string): Term {
    const terms = entries.get(keyOf(spelling))?.terms ?? [];
    const term = terms.find((known) => !isCar(known)) ?? define('', 'plain', keyOf(spelling));
    spell(spelling, term);
    return term;
}

function addWords(names: Names, role: Role, section?: Section): void {
    for (const [name, others] of Object.entries(names)) {
        const term = Object.assign(define('+', role, name), { section });
        const all = [name, ...listOf(others)];
        for (const single of all.filter((one) => !one.includes(' '))) spell(single.replaceAll('-', ' '), term);
        namedTerms.push({ term, names: all });
    }
}

function addCar(term: Term, spellings: string[]): void {
    for (const spelling of spellings) spell(spelling, term);
    namedTerms.push({ term, names: spellings });
}

function addModels(brandId: string, models: Names): void {
    for (const [path, spellings] of Object.entries(models)) {
        const [name = path, family] = path.split(' > ').reverse();
        const term = define('#', 'model', name);
        term.brandIds = [...(term.brandIds ?? []), brandId];
        if (family) term.family = define('#', 'model', family);
        addCar(term, [name, ...listOf(spellings)]);
    }
}

/** "Cruiser" finds a Land Cruiser, and "Cherokee" a Grand Cherokee, in either script. */
function relateCarWords(car: Term, names: string[]): void {
    for (const word of names.slice(0, 2).flatMap((name) => (tokensOf(name).length > 1 ? tokensOf(name) : []))) {
        if (isNumber(word) || word.length < 4) continue;
        const term = entries.get(word)?.terms[0] ?? wordOf(word);
        if (term !== car) car.related.push(term);
    }
}

function addPhrases(term: Term, names: string[]): void {
    for (const name of names.filter((one) => one.includes(' '))) {
        const words = [...new Set(name.split(' ').map(wordOf))];
        const head = words.at(isLatin(keyOf(name)) ? -1 : 0);
        const kind = head?.role === 'component' ? head : undefined;
        if (name === term.name) term.related.push(...words.filter((word) => word !== term));
        if (name === term.name && kind) term.broader.push(kind);
        // The longest wins; then one that needs no position; then one that is more than another name for its own word.
        const placed = words.some(({ role }) => role === 'position');
        const phrase = {
            term,
            words,
            kind,
            rank: -4 * words.length + (placed ? 2 : 0) + (words.includes(term) ? 1 : 0)
        };
        const anchor = words.find(({ role }) => role !== 'position') ?? term;
        phrasesByWord.set(anchor, [...(phrasesByWord.get(anchor) ?? []), phrase]);
    }
}

export function termNamed(name: string): Term {
    const term = termsByLexeme.get(`+${keyOf(name)}`) ?? entries.get(keyOf(name))?.terms[0];
    if (!term) throw new Error(`The vocabulary has no "${name}".`);
    return term;
}

// Earlier entries win a tie between corrections, so the commonest kinds of word come first.
addWords(vocabulary.positions, 'position');
addWords(vocabulary.components, 'component');
addWords(vocabulary.frontParts, 'part', 'front');
addWords(vocabulary.otherParts, 'part', 'either');
addWords(vocabulary.rearParts, 'part', 'rear');
addWords(vocabulary.systems, 'system');
for (const [id, spellings] of Object.entries(vocabulary.brandSpellings))
    addCar(define('@', 'brand', id), [id, ...listOf(spellings)]);
for (const [brandId, models] of Object.entries(vocabulary.modelsByBrand)) addModels(brandId, models);
addWords(vocabulary.traits, 'trait');
addWords(vocabulary.grammar, 'grammar');
for (const { term, names } of namedTerms) (isCar(term) ? relateCarWords : addPhrases)(term, names);
for (const [name, kinds] of Object.entries(vocabulary.alsoFoundBy))
    termNamed(name).broader.push(...kinds.split(' ').map(termNamed));
for (const [name, part] of Object.entries(vocabulary.meantAlone)) termNamed(name).alone = termNamed(part);

const sortedKeys = [...entries.keys()].sort();

/** The meanings of a token as it stands, else without its prefix, else without its ending. */
export function lookUp(token: string): { terms: Term[]; stem: string } | undefined {
    const exact = entries.get(token);
    if (exact) return { terms: exact.terms, stem: token };
    const stems = stemsOf(token);
    for (const formsOf of [(stem: string) => [stem], baseFormsOf])
        for (const stem of [token, ...stems]) {
            const entry = formsOf(stem)
                .map((form) => entries.get(form))
                .find(Boolean);
            if (entry) return { terms: entry.terms, stem };
        }
    return undefined;
}

export function termsOf(token: string): Term[] {
    return lookUp(token)?.terms ?? [plainTerm(token)];
}

/** Every meaning that has a longer spelling with this beginning. */
export function completionsOf(beginning: string): Term[] {
    let [low, high] = [0, sortedKeys.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if ((sortedKeys[middle] ?? '') <= beginning) low = middle + 1;
        else high = middle;
    }
    const terms = new Set<Term>();
    for (let key = sortedKeys[low]; key?.startsWith(beginning); key = sortedKeys[++low])
        for (const term of entries.get(key)?.terms ?? []) if (term.role !== 'grammar') terms.add(term);
    return [...terms];
}
