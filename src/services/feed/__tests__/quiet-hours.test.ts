import { isQuietInCairo } from '../quiet-hours';

test.each([
    ['2027-01-10T20:59:59Z', false],
    ['2027-01-10T21:00:00Z', true],
    ['2027-01-10T22:00:00Z', true],
    ['2027-01-11T05:59:59Z', true],
    ['2027-01-11T06:00:00Z', false],
    // The night when the clocks go forward.
    ['2027-04-29T20:59:59Z', false],
    ['2027-04-30T04:59:59Z', true],
    ['2027-04-30T05:00:00Z', false],
    // The night when they go back.
    ['2027-10-28T20:00:00Z', true],
    ['2027-10-29T05:00:00Z', true],
    ['2027-10-29T06:00:00Z', false]
])('%s is quiet: %s', (moment, quiet) => {
    expect(isQuietInCairo(new Date(moment))).toBe(quiet);
});
