import type { PartSummary } from '@contract/records/common';
import type { PublicListing } from '@contract/records/listing';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { positionOf } from '../paging';
import { likenessQueries } from '../search/search.service';

const selectListing = statement<[string], { item: string }>(
    'select listing_json(l) as item from live_listings l where id = $1'
);

/** Null once it is hidden, as for an id that never existed. */
export async function readListing({ db }: Context, id: string): Promise<JsonText<PublicListing> | null> {
    const [row] = await selectListing(db, id);
    return row ? new JsonText(row.item) : null;
}

const selectPart = statement<[string | null], PartSummary>(
    'select brand_id, model, year, part_name from public_listings where id = $1'
);

const selectNewest = statement<[words: string | null, time: string, id: string, limit: number], { item: string }>(`
    select listing_json(l) as item
    from find_listings($1::tsquery, $2, $3, $4) l`);

/** Live listings like this one, the closest first. A hidden one only steers the choice; an unknown id gets the newest. */
export async function similarListings({ db }: Context, id: string | null, limit: number): Promise<PublicListing[]> {
    const [part] = await selectPart(db, id);
    const start = positionOf(undefined);
    const alike = new Map<string, PublicListing>();
    for (const words of part ? likenessQueries(part) : [null]) {
        for (const { item } of await selectNewest(db, words, start.time, start.id, limit + 1)) {
            const listing = JSON.parse(item) as PublicListing;
            if (listing.id !== id) alike.set(listing.id, listing);
        }
        if (alike.size >= limit) break;
    }
    return [...alike.values()].slice(0, limit);
}
