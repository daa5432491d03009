import type { ListingQuery } from '@contract/endpoints/listing';
import type { ListingPage } from '@contract/records/listing';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { pageSql, positionOf, type PageRow } from '../paging';
import { compileSearch, filterQuery } from '../search/search.service';

type Values = [
    words: string | null,
    time: string,
    id: string,
    limit: number,
    viewerId: string | null,
    asTyped: string[]
];

// `standing` numbers the corrected words that a live listing holds as typed. Hidden listings have no say in it.
const selectPage = statement<Values, PageRow & { mine: string; standing: number[] }>(`
    with listed as materialized (select l, l.id, l.created_at, l.merchant_id from find_listings($1::tsquery, $2, $3, $4 + 1) l)
    select page.*,
        to_json(array(
            select id from (select * from listed order by created_at desc, id desc limit $4) shown
            where merchant_id = $5::uuid))::text as mine,
        array(
            select place::integer - 1 from unnest($6::text[]) with ordinality typed (word, place)
            where word_is_listed(word::tsquery)) as standing
    from (${pageSql('select listing_json(l) as item, created_at as time, id from listed', '$4')}) page`);

function withFilters(words: string | null, { brandId, city, condition, available }: ListingQuery): string | null {
    const required = [
        words,
        brandId && filterQuery('brand', brandId),
        city && filterQuery('city', city),
        condition && filterQuery('condition', condition),
        available && filterQuery('availability', 'available')
    ];
    return required.filter(Boolean).join('&') || null;
}

/** One round trip, or two when a word that looked like a typo turns out to stand in a listing. */
export async function searchListings(
    { db }: Context,
    query: ListingQuery,
    viewerId: string | null = null
): Promise<JsonText<ListingPage>> {
    const { time, id } = positionOf(query.cursor);
    let search = compileSearch(query.q);
    let [row] = await selectPage(
        db,
        withFilters(search.tsquery, query),
        time,
        id,
        query.limit,
        viewerId,
        search.asTyped
    );
    const standing = search.corrections.filter((_, place) => row?.standing.includes(place)).map(({ typed }) => typed);
    if (standing.length > 0) {
        search = compileSearch(query.q, standing);
        [row] = await selectPage(db, withFilters(search.tsquery, query), time, id, query.limit, viewerId, []);
    }
    return new JsonText(
        `{"items":[${row?.items ?? ''}],"nextCursor":${JSON.stringify(row?.cursor ?? null)},` +
            `"corrections":${JSON.stringify(search.corrections)},"mine":${row?.mine ?? '[]'}}`
    );
}
