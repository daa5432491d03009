import { withoutContacts } from './contacts';
import { isLatin, isNumber, tokensOf } from './folding';
import { termsOf } from './lexicon';
import { mentionsOf, type Mention } from './phrases';
import { correctionOf } from './spelling';
import { contextLexeme, isCar, isThing, plainTerm, slipLexeme, type Term } from './term';
import { wordsOf, type Word } from './words';

/** What a request's model or part name says. */
export interface Description {
    /** The terms that it names, after phrases have taken their words. */
    terms: Term[];
    /** Everything that it can be found by. */
    lexemes: string[];
}

// Nobody is asked about a listing's correction, so a short word must be a plain slip to get one.
const SHORTEST_TO_GUESS = 6;

function readWord({ tokens, terms, isKnown }: Word, fits: (term: Term) => boolean): Description {
    const term = terms.find(fits) ?? terms[0] ?? plainTerm(tokens.join(''));
    if (isKnown) {
        // The halves of a code or a model are searchable too: "200" finds an E200.
        const halves = tokens.length > 1 && (isCar(term) || term.role === 'plain') ? tokens.flatMap(termsOf) : [];
        const kept = halves.filter((half) => !isThing(half) && half.role !== 'grammar' && half.role !== 'brand');
        return { terms: [term], lexemes: kept.map(({ lexeme }) => lexeme) };
    }
    const correction = correctionOf(tokens.join(''), fits);
    if (correction?.isSlip) return { terms: [correction.term], lexemes: [slipLexeme(term.lexeme)] };
    const isLong = term.lexeme.length >= SHORTEST_TO_GUESS;
    return { terms: [correction && isLong ? correction.term : term], lexemes: [term.lexeme] };
}

/** A part that only says what another belongs to is not itself on offer: neither is the engine in "engine mount". */
function lexemesOf({ term, words }: Mention, isOnOffer: boolean): string[] {
    const inside = [...words, ...term.related].filter((word) => word !== term);
    return [
        ...[term, ...term.broader].map((kind) =>
            isOnOffer || kind.role !== 'part' ? kind.lexeme : contextLexeme(kind)
        ),
        ...inside.map((word) => (word.role === 'part' ? contextLexeme(word) : word.lexeme))
    ];
}

function clauseLexemes(mentions: Mention[], headIsLast: boolean): string[] {
    const fromHead = headIsLast ? mentions.toReversed() : mentions;
    const head = fromHead.find(({ term }) => isThing(term));
    const isPiece = head?.words.some(({ role }) => role === 'component') ?? false;
    return fromHead.flatMap((mention) => {
        const { alone } = mention.term;
        const meant = !head && alone ? lexemesOf({ term: alone, words: [] }, true) : [];
        return [...lexemesOf(mention, mention === head || !isPiece), ...meant];
    });
}

function describe(text: string, fits: (term: Term) => boolean): Description {
    const tokens = tokensOf(withoutContacts(text));
    const words = wordsOf(tokens).map((word) => readWord(word, fits));
    const clauses = mentionsOf(words.flatMap(({ terms }) => terms));
    // Arabic names the thing first (أكرة باب), English last (door handle).
    const headIsLast = tokens.every((token) => isLatin(token) || isNumber(token));
    return {
        terms: clauses.flat().map(({ term }) => term),
        lexemes: [
            ...words.flatMap(({ lexemes }) => lexemes),
            ...clauses.flatMap((mentions) => clauseLexemes(mentions, headIsLast))
        ]
    };
}

export function describePart(partName: string): Description {
    return describe(partName, (term) => !isCar(term));
}

/** With the brand given, a misspelling can only become one of its own models, and a generation finds its family. */
export function describeModel(model: string, brandId?: string): Description {
    const isOwn = (term: Term): boolean =>
        isCar(term) && (!brandId || term.name === brandId || (term.brandIds?.includes(brandId) ?? false));
    const { terms, lexemes } = describe(model, isOwn);
    const families = terms.flatMap((term) => (term.family && isOwn(term) ? [term.family, ...term.family.related] : []));
    return { terms, lexemes: [...lexemes, ...families.map(({ lexeme }) => lexeme)] };
}
