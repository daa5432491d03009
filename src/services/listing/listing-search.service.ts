import type { ListingQuery } from '@contract/endpoints/listing';
import type { ListingPage } from '@contract/records/listing';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { pageSql, positionOf, type PageRow } from '../paging';
import { compileSearch } from '../search/search.service';

const selectPage = statement<[string | null, string, string, number], PageRow>(
    pageSql(
        'select listing_json(l) as item, created_at as time, id from find_listings($1::tsquery, $2, $3, $4 + 1) l',
        '$4'
    )
);

export async function searchListings(
    { db }: Context,
    query: ListingQuery,
    viewerId: string | null = null
): Promise<JsonText<ListingPage>> {
    void viewerId;
    const { time, id } = positionOf(query.cursor);
    const [row] = await selectPage(db, compileSearch(query.q).tsquery, time, id, query.limit);
    return new JsonText(
        `{"items":[${row?.items}],"nextCursor":${JSON.stringify(row?.cursor)},"corrections":[],"mine":[]}`
    );
}
