import type { PublicListing } from '@contract/records/listing';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';

const selectListing = statement<[string], { item: string }>(
    'select listing_json(l) as item from live_listings l where id = $1'
);

/** Null once it is hidden, as for an id that never existed. */
export async function readListing({ db }: Context, id: string): Promise<JsonText<PublicListing> | null> {
    const [row] = await selectListing(db, id);
    return row ? new JsonText(row.item) : null;
}

export async function similarListings({ db }: Context, id: string | null, limit: number): Promise<PublicListing[]> {
    const rows = await statement<[string | null, number], { item: string }>(
        'select listing_json(l) as item from live_listings l where id is distinct from $1 limit $2'
    )(db, id, limit);
    return rows.map(({ item }) => JSON.parse(item) as PublicListing);
}
