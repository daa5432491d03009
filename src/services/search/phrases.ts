import { phrasesByWord, termNamed, type Phrase } from './lexicon';
import { isThing, type Term } from './term';

/** One thing that a text says, and the words that say it. */
export type Mention = Omit<Phrase, 'rank'>;

const [and, without] = [termNamed('and'), termNamed('without')];

/** Splits a list of things at "and" and "with". What follows stays behind if it only describes the last thing. */
function clausesOf(terms: Term[]): Term[][] {
    const runs: Term[][] = [[]];
    let isLeftOut = false;
    for (const term of terms) {
        if (term === and) runs.push([]);
        if (term === without) isLeftOut = true;
        else if (isLeftOut && term.role !== 'grammar') isLeftOut = false;
        else if (term.role !== 'grammar') runs.at(-1)?.push(term);
    }
    const clauses: Term[][] = [];
    for (const run of runs) {
        const last = clauses.at(-1);
        if (last && !(run.some(isThing) && last.some(isThing))) last.push(...run);
        else clauses.push(run);
    }
    return clauses;
}

function mentionsIn(clause: Term[]): Mention[] {
    const present = [...new Set(clause)];
    const phrases = present
        .flatMap((word) => phrasesByWord.get(word) ?? [])
        .filter(({ words }) => words.every((word) => present.includes(word)))
        .sort((one, other) => one.rank - other.rank || (one.term.lexeme < other.term.lexeme ? -1 : 1));
    const mentions: Mention[] = [];
    for (const phrase of phrases) {
        const rivals = mentions.filter(({ words }) => words.some((word) => phrase.words.includes(word)));
        // Lamps "front and rear" are headlights and taillights: phrases that differ only by position share their word.
        const differOnlyByPosition = ({ words }: Mention): boolean =>
            words.length === phrase.words.length &&
            words.every((word) => word.role === 'position' || phrase.words.includes(word)) &&
            phrase.words.every((word) => word.role === 'position' || words.includes(word));
        if (rivals.every((rival) => rival.term !== phrase.term && differOnlyByPosition(rival))) mentions.push(phrase);
    }
    const loose = present.filter((word) => !mentions.some(({ words }) => words.includes(word)));
    const placeOf = ({ words }: Mention): number => Math.min(...words.map((word) => present.indexOf(word)));
    return [...mentions, ...loose.map((term) => ({ term, words: [term] }))].sort((a, b) => placeOf(a) - placeOf(b));
}

/** What each clause mentions, in its order. A phrase takes its words, wherever in the clause they stand. */
export function mentionsOf(terms: Term[]): Mention[][] {
    return clausesOf(terms).map(mentionsIn);
}
