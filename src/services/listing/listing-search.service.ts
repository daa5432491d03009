import type { ListingQuery } from '@contract/endpoints/listing';
import type { ListingPage } from '@contract/records/listing';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { pageSql, positionOf, type PageRow } from '../paging';
import { found } from '../refusal';
import { compileSearch, filterQuery } from '../search/search.service';

type Values = [
    words: string | null,
    time: string,
    id: string,
    limit: number,
    viewerId: string | null,
    asTyped: string[],
    outline: string | null
];
type Row = PageRow & { mine: string; standing: number[] };

// `standing` numbers the corrected words that a live listing holds as typed. Hidden listings have no say in it.
const selectPage = statement<Values, Row>(`
    with listed as materialized (
        select l, l.id, l.created_at, l.merchant_id from find_listings($1::tsquery, $2, $3, $4 + 1, $7::tsquery) l)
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
    const search = async (keptAsTyped: string[]): Promise<Row & Pick<ListingPage, 'corrections'>> => {
        const { tsquery, outline, corrections, asTyped } = compileSearch(query.q, keptAsTyped);
        const words = withFilters(tsquery, query);
        // So many parts are available that checking the rows costs less than reading that word's long list.
        const forIndex = withFilters(outline, { ...query, available: false });
        const [row] = await selectPage(db, words, time, id, query.limit, viewerId, asTyped, forIndex);
        return { ...found(row), corrections };
    };

    const corrected = await search([]);
    const standing = corrected.standing.flatMap((place) => corrected.corrections[place]?.typed ?? []);
    const literal = standing.length > 0 ? await search(standing) : corrected;
    // The word may stand in a listing only because its customer made the same slip.
    const { items, cursor, corrections, mine } = literal.items === '' && corrected.items !== '' ? corrected : literal;
    return new JsonText(
        `{"items":[${items}],"nextCursor":${JSON.stringify(cursor)},` +
            `"corrections":${JSON.stringify(corrections)},"mine":${mine}}`
    );
}
