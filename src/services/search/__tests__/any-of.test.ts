import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { anyOf } from '../any-of';
import { compileSearch } from '../query';

const someWords = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e'], { minLength: 1 });

test('a factored query matches just what one of its readings does', () => {
    const agrees = fc.property(fc.array(someWords, { minLength: 1 }), someWords, (readings, held) => {
        // On ones and zeros, JavaScript's & and | bind as a tsquery's do.
        const bits = anyOf(readings).replace(/[a-e]/g, (word) => (held.includes(word) ? '1' : '0'));
        const matches = readings.some((reading) => reading.every((word) => held.includes(word)));
        expect(runInNewContext(bits) === 1).toBe(matches);
    });
    fc.assert(agrees, { seed: 1, numRuns: 500 });
});

test('words with several meanings and an unfinished one do not multiply the query', () => {
    expect(compileSearch('seat seat mini rear cover s').tsquery.length).toBeLessThan(2000);
});
