import type { PartSummary } from '@contract/records/common';
import type { PublicListing } from '@contract/records/listing';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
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

const selectAlike = statement<[(string | null)[], string | null, number], { item: string }>(`
    select item from (
        select distinct on (l.id) listing_json(l) as item, l.created_at, place
        from unnest($1::text[]) with ordinality likeness (words, place),
            find_listings(words::tsquery, 'infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff', $3 + 1) l
        where l.id is distinct from $2::uuid
        order by l.id, place) alike
    order by place, created_at desc limit $3`);

/** Live listings like this one, the closest first. A hidden one only steers the choice; an unknown id gets the newest. */
export async function similarListings({ db }: Context, id: string | null, limit: number): Promise<PublicListing[]> {
    const [part] = await selectPart(db, id);
    const rows = await selectAlike(db, part ? likenessQueries(part) : [null], id, limit);
    return rows.map(({ item }) => JSON.parse(item) as PublicListing);
}
