import { anyOf } from './any-of';
import { isNumber, tokensOf, withoutArticle } from './folding';
import { completionsOf, entries } from './lexicon';
import { mentionsOf } from './phrases';
import { correctionOf } from './spelling';
import { contextLexeme, isThing, plainTerm, quoted, slipLexeme, type Term } from './term';
import { wordsOf, type Word } from './words';

export interface CompiledSearch {
    /** Cast with `::tsquery`. Null when the text narrows nothing. */
    tsquery: string | null;
    /** The tsquery without the endings of a word that has many. It matches at least as much, and costs an index less. */
    outline: string | null;
    corrections: { typed: string; used: string }[];
    /** For each correction, a tsquery for the word as it was typed. */
    asTyped: string[];
}

const NOTHING = quoted('=nothing');
// These bound the work that one search can ask for.
const MOST_READINGS = 8;
const MOST_COMPLETED_WORDS = 1600;
const LONGEST_UNFINISHED_COMPOUND = 3;
// With fewer endings than this, checking the rows of a common word can cost more than asking the index for each.
const MOST_IN_OUTLINE = 30;
const UNFINISHED = ':*';

/** Every way to take one meaning of each word. Past the limit, a word keeps only its first. */
function combinations(meanings: Term[][]): Term[][] {
    return meanings.reduce<Term[][]>(
        (readings, terms) =>
            (readings.length * terms.length > MOST_READINGS ? terms.slice(0, 1) : terms).flatMap((term) =>
                readings.map((reading) => [...reading, term])
            ),
        [[]]
    );
}

function wordQuery({ lexeme }: Term): string {
    return lexeme.endsWith(UNFINISHED) ? quoted(lexeme.slice(0, -UNFINISHED.length)) + UNFINISHED : quoted(lexeme);
}

/** What one reading requires. Of several things, any may be what another belongs to. */
function requirementsOf(reading: Term[]): string[] {
    const terms = mentionsOf(reading).flatMap((mentions) => mentions.map(({ term }) => term));
    const hasSeveralThings = new Set(terms.filter(isThing)).size > 1;
    const required = terms.map((term) =>
        isThing(term) && hasSeveralThings ? `(${wordQuery(term)}|${quoted(contextLexeme(term))})` : wordQuery(term)
    );
    return [...new Set(required)];
}

/** A whole word of the vocabulary is taken as meant: سير is a belt, not the start of سيراتو. */
function mayBeUnfinished({ tokens, terms }: Word, isOnlyWord: boolean): boolean {
    const [token = ''] = tokens;
    const role = terms[0]?.role;
    if (tokens.length > 1 || isNumber(token)) return false;
    if (role === 'grammar') return isOnlyWord && token.length < 4;
    return role === 'plain' || !(entries.has(token) || entries.has(withoutArticle(token)));
}

/** Ways to finish the last word, alone or as the end of a compound, with the number of words that each replaces. */
function endingsOf(words: Word[]): { replaces: number; term: Term }[] {
    return Array.from({ length: Math.min(LONGEST_UNFINISHED_COMPOUND, words.length) }, (_, before) => {
        const tokens = words.slice(-1 - before).flatMap((word) => word.tokens);
        const beginnings = new Set([tokens.join(''), tokens.map(withoutArticle).join('')]);
        return [...new Set([...beginnings].flatMap(completionsOf))].map((term) => ({ replaces: before + 1, term }));
    }).flat();
}

/** The word as the user wrote it, since a correction shows it back to him. */
function asWritten(text: string, token: string): string {
    return text.split(/[^\p{L}\p{M}]+/u).find((written) => tokensOf(written)[0] === token) ?? token;
}

/** `standing` holds typed words that occur in what is searched, and so are not to be corrected. */
export function compileSearch(text: string | null, standing: readonly string[] = []): CompiledSearch {
    const search: CompiledSearch = { tsquery: null, outline: null, corrections: [], asTyped: [] };
    if (text === null) return search;
    const words = wordsOf(tokensOf(text));
    const last = words.at(-1);
    if (!last || !/[\p{L}\p{N}]/u.test(text)) return { ...search, tsquery: NOTHING, outline: NOTHING };

    const isOpen = mayBeUnfinished(last, words.length === 1);
    const endings = isOpen ? endingsOf(words) : [];
    const meanings = words.map((word) => {
        const [term] = word.terms;
        const isUnfinished = word === last && isOpen;
        if (!term || (word.isKnown && !(isUnfinished && term.role === 'plain'))) return word.terms;
        const literal = isUnfinished ? plainTerm(term.lexeme + UNFINISHED) : term;
        if (word.isKnown) return [term, literal];
        if (isUnfinished && endings.length > 0) return [literal];

        const token = word.tokens.join('');
        const typed = asWritten(text, token);
        const slip = plainTerm(slipLexeme(term.lexeme));
        const correction = standing.includes(typed) ? undefined : correctionOf(token);
        if (!correction) return [literal, slip];
        search.corrections.push({ typed, used: correction.spelling });
        search.asTyped.push(wordQuery(literal));
        return [correction.term, literal, slip];
    });

    const finished = endings.flatMap(({ replaces, term }) => combinations([...meanings.slice(0, -replaces), [term]]));
    // A filler that is the only word is more likely the start of another, as في is of فيرنا.
    const whole = last.terms[0]?.role === 'grammar' && finished.length > 0 ? [] : combinations(meanings);
    const readings = [...whole, ...finished.slice(0, MOST_COMPLETED_WORDS / words.length)].map(requirementsOf);
    return { ...search, tsquery: anyOf(readings) || null, outline: anyOf(readings, MOST_IN_OUTLINE) || null };
}
