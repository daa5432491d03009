import { succeeded } from './client';

/** Every card of a feed, page by page. `betweenPages` runs after each page but the last. */
export async function wholeFeed(merchant, query = {}, betweenPages = async () => undefined) {
    const cards = [];
    for (let cursor = ''; ; await betweenPages()) {
        const page = await succeeded(merchant.get(`/requests?${new URLSearchParams({ ...query, cursor })}`));
        cards.push(...page.items);
        if (page.nextCursor === null) return cards;
        cursor = page.nextCursor;
    }
}

export const idsOf = (records) => records.map(({ id }) => id);

export async function feedIds(merchant, query = {}) {
    return idsOf(await wholeFeed(merchant, query));
}

export function closeAllRequests(server) {
    return server.sql(`update part_requests set status = 'closed' where status = 'open'`);
}

export function corollaHalf(fields = {}) {
    return { brandId: 'toyota', model: 'Corolla', yearFrom: 2014, yearTo: 2016, section: 'whole', ...fields };
}
