function commonestOf(readings: string[][]): [requirement: string, count: number] {
    const counts = new Map<string, number>();
    for (const reading of readings) for (const one of reading) counts.set(one, (counts.get(one) ?? 0) + 1);
    return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best), ['', 0]);
}

function alternativesOf(readings: string[][], most: number): string[] {
    const [commonest, count] = commonestOf(readings);
    if (count < 2) return readings.map((reading) => reading.join('&'));
    const sharing = readings.filter((reading) => reading.includes(commonest));
    const others = readings.filter((reading) => !reading.includes(commonest));
    return [anyOf(sharing, most), ...alternativesOf(others, most)];
}

/**
 * A tsquery for any of the readings, each a list of distinct requirements; empty if it requires nothing.
 * What readings share is said once, since PostgreSQL walks the whole query for each row that it tests.
 * Where more than `most` readings share something, only that is said, and the query matches more than they do.
 */
export function anyOf(readings: string[][], most = Infinity): string {
    const shared = (readings[0] ?? []).filter((one) => readings.every((reading) => reading.includes(one)));
    if (shared.length > 0 && readings.length > most) return shared.join('&');
    const rests = readings.map((reading) => reading.filter((one) => !shared.includes(one)));
    const isAllSaid = rests.some((rest) => rest.length === 0);
    return (isAllSaid ? shared : [...shared, `(${alternativesOf(rests, most).join('|')})`]).join('&');
}
