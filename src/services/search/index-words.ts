import { createHash } from 'node:crypto';
import type { PartSummary } from '@contract/records/common';
import { describeModel, describePart, type Description } from './description';
import { filterQuery } from './filters';
import { keyOf, tokensOf } from './folding';
import { termNamed, termsOf } from './lexicon';
import { isThing, quoted, type Term } from './term';
import { pricedApart } from './vocabulary';

type Part = Omit<PartSummary, 'year'>;

const termsPricedApart = pricedApart.split(' ').map(termNamed);

const keyOfTerms = (terms: Term[]): string => [...new Set(terms.map(({ lexeme }) => lexeme))].sort().join(' ');
const isYear = ({ lexeme }: Term): boolean => /^(?:19[7-9]|20[0-4])\d$/.test(lexeme);

function modelKey({ terms }: Description): string {
    const models = terms.filter(({ role }) => role === 'model');
    // A name before a number: "Tiggo 3" is a Tiggo, and "Astra 2008" no Peugeot.
    const model = models.find(({ lexeme }) => lexeme.startsWith('#')) ?? models[0];
    if (model) return (model.family ?? model).lexeme;
    const named = terms.filter((term) => term.role !== 'brand' && !isYear(term));
    return keyOfTerms(named.length > 0 ? named : terms);
}

function samePartLexeme(brandId: string, model: Description, { terms }: Description): string {
    const defining = terms.filter((term) => isThing(term) || term.role === 'system' || termsPricedApart.includes(term));
    const part = keyOfTerms(defining.some(isThing) ? defining : terms);
    // The ! is what same_part_word() in the database finds it by.
    return `!${createHash('sha256')
        .update(`${brandId}/${modelKey(model)}/${part}`)
        .digest('base64url')
        .slice(0, 10)}`;
}

/** Everything that a request, and the listings made from it, can be found by. Cast with `::tsvector`. */
export function searchVectorOf({ brandId, model, year, partName }: PartSummary): string {
    const [car, part] = [describeModel(model, brandId), describePart(partName)];
    // A brand added in the console is found by the words of its id until the vocabulary has it.
    const brand = termsOf(keyOf(brandId)).filter(({ name }) => name === brandId);
    const brandWords =
        brand.length > 0 ? brand.flatMap((one) => [one, ...one.related]) : tokensOf(brandId).flatMap(termsOf);
    const lexemes = new Set([
        ...brandWords.map(({ lexeme }) => lexeme),
        ...car.lexemes,
        ...part.lexemes,
        String(year),
        samePartLexeme(brandId, car, part)
    ]);
    return [filterQuery('brand', brandId), ...[...lexemes].map(quoted)].join(' ');
}

/** The one word of the index that the same part of the same model has, however it is written. */
export function samePartWord({ brandId, model, partName }: Part): string {
    return samePartLexeme(brandId, describeModel(model, brandId), describePart(partName));
}

/** Tsqueries for ever looser likenesses: the same part, the same model, the same kind of part, the same brand. */
export function likenessQueries(part: Part): string[] {
    const brand = filterQuery('brand', part.brandId);
    const model = modelKey(describeModel(part.model, part.brandId)).split(' ');
    const things = describePart(part.partName).terms.filter(isThing);
    const narrower = [model, things.map(({ lexeme }) => lexeme)].filter(([first]) => first);
    return [quoted(samePartWord(part)), ...narrower.map((lexemes) => [brand, ...lexemes.map(quoted)].join('&')), brand];
}

/** Equal for the same model in any spelling, and for its generations. */
export function modelKeyOf(model: string): string {
    return modelKey(describeModel(model));
}
