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
    if (correction && (correction.isSlip || term.lexeme.length >= SHORTEST_TO_GUESS))
        return { terms: [correction.term], lexemes: [slipLexeme(term.lexeme)] };
    return { terms: [term], lexemes: [term.lexeme] };
}

/** A thing that only says what another belongs to is not itself on offer: neither is the engine in "engine mount". */
function lexemesOf({ term, words, kind = term }: Mention, isOnOffer: boolean): string[] {
    const kinds = [term, kind, ...term.broader];
    return [...kinds, ...words, ...term.related].map((word) =>
        !isThing(word) || (isOnOffer && kinds.includes(word)) ? word.lexeme : contextLexeme(word)
    );
}

function clauseLexemes(mentions: Mention[], headIsLast: boolean): string[] {
    const fromHead = headIsLast ? mentions.toReversed() : mentions;
    const things = fromHead.filter(({ term }) => isThing(term));
    const [head, owner] = things;
    if (!head) {
        const meant = mentions.flatMap(({ term: { alone } }) => (alone ? [{ term: alone, words: [] }] : []));
        return [...mentions, ...meant].flatMap((mention) => lexemesOf(mention, true));
    }
    // Two parts side by side are one thing, as مساعد كبوت is. More than two, or two with words between, are a list.
    const isPair = things.length === 2 && fromHead[fromHead.indexOf(head) + 1] === owner;
    const isPiece = isPair || head.words.some(({ role }) => role === 'component');
    const sharesHead = ({ words }: Mention): boolean => words.some((word) => head.words.includes(word));
    return mentions.flatMap((mention) => lexemesOf(mention, !isPiece || sharesHead(mention)));
}

/** Arabic names the thing first (أكرة باب), English last (door handle), unless it says "handle for door". */
function namesHeadLast(words: (Description & Pick<Word, 'tokens'>)[]): boolean {
    const namesThing = ({ terms }: Description): boolean => terms.some(isThing);
    return words
        .slice(words.findIndex(namesThing), words.findLastIndex(namesThing) + 1)
        .flatMap(({ tokens }) => tokens)
        .every((token) => (isLatin(token) || isNumber(token)) && token !== 'for' && token !== 'of');
}

function describe(text: string, fits: (term: Term) => boolean): Description {
    const words = wordsOf(tokensOf(withoutContacts(text))).map((word) => ({ ...word, ...readWord(word, fits) }));
    const clauses = mentionsOf(words.flatMap(({ terms }) => terms));
    const headIsLast = namesHeadLast(words);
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
