import { readYear } from '@contract/input/numbers';
import type { PartSummary } from '@contract/records/common';
import { tokensOf } from './folding';
import { correctionOf } from './spelling';
import type { Term } from './term';
import { wordsOf } from './words';

/** The meaning of each space-separated piece of a text. Pieces of one compound share theirs. */
function meaningsOf(pieces: string[]): (Term | undefined)[] {
    const words = wordsOf(pieces.flatMap(tokensOf));
    const byToken = new Map<string, Term | undefined>();
    for (const { tokens, terms, isKnown } of words) {
        const term = isKnown ? terms[0] : correctionOf(tokens.join(''))?.term;
        for (const token of tokens) byToken.set(token, term);
    }
    return pieces.map((piece) => byToken.get(tokensOf(piece)[0] ?? ''));
}

/** Splits a search into the fields of a request, in the user's own words, so that he need not type it again. */
export function partAskedFor(text: string): Partial<PartSummary> {
    const pieces = text.split(/\s+/).filter(Boolean);
    const meanings = meaningsOf(pieces);
    const model = meanings.find((term) => term?.role === 'model');
    const brandId = meanings.find((term) => term?.role === 'brand')?.name ?? model?.brandIds?.[0];
    const [modelPieces, partPieces]: [string[], string[]] = [[], []];
    let year: number | undefined;
    for (const [place, piece] of pieces.entries()) {
        const term = meanings[place];
        const asYear = piece.length === 4 ? readYear(piece).value : undefined;
        if (term?.role === 'model' && (!asYear || (term === model && brandId && meanings[place - 1]?.name === brandId)))
            modelPieces.push(piece);
        else if (asYear) year = asYear;
        else if (term?.role !== 'brand' && term?.name !== 'filler') partPieces.push(piece);
    }
    const isNamed = modelPieces.length > 0 || meanings.some((term) => term?.role === 'brand');
    return {
        brandId: isNamed ? brandId : undefined,
        model: modelPieces.join(' ') || undefined,
        year,
        partName: partPieces.join(' ') || undefined
    };
}
