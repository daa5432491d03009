import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { anyOf } from '../any-of';
import { compileSearch } from '../query';

const someWords = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e'], { minLength: 1 });
const someReadings = fc.array(someWords, { minLength: 1 });
const holdsOneOf = (readings, held) => readings.some((reading) => reading.every((word) => held.includes(word)));
// On ones and zeros, JavaScript's & and | bind as a tsquery's do.
const matches = (query, held) => runInNewContext(query.replace(/[a-e]/g, (word) => Number(held.includes(word)))) === 1;

test('a factored query matches just what one of its readings does', () => {
    const agrees = fc.property(someReadings, someWords, (readings, held) => {
        expect(matches(anyOf(readings), held)).toBe(holdsOneOf(readings, held));
    });
    fc.assert(agrees, { seed: 1, numRuns: 500 });
});

test('an outline leaves out a long list of endings, and loses no match', () => {
    expect(compileSearch('corolla s').outline).toBe(compileSearch('corolla').tsquery);
    const losesNone = fc.property(someReadings, someWords, (readings, held) => {
        fc.pre(holdsOneOf(readings, held));
        expect(matches(anyOf(readings, 2), held)).toBe(true);
    });
    fc.assert(losesNone, { seed: 1, numRuns: 500 });
});

test('words with several meanings and an unfinished one do not multiply the query', () => {
    expect(compileSearch('seat seat mini rear cover s').tsquery.length).toBeLessThan(2000);
});
