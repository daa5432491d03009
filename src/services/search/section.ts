import { describePart } from './description';
import { termNamed } from './lexicon';
import { type Section } from './term';

const [front, rear] = [termNamed('front'), termNamed('rear')];

/** Which half of a car holds the part. A stated position outranks where the part usually is. */
export function sectionOfPart(partName: string): Section {
    const { terms } = describePart(partName);
    const words = terms.flatMap((term) => [term, ...term.related]);
    const stated = words.flatMap((word): Section[] => (word === front ? ['front'] : word === rear ? ['rear'] : []));
    const usual = terms.flatMap(({ section }) => (section && section !== 'either' ? [section] : []));
    const [section, another] = new Set(stated.length > 0 ? stated : usual);
    return section && !another ? section : 'either';
}
