import { pageSql } from '../paging';
import { feedItemSql, FROM_MY_OFFER, IS_PRICED, IS_SKIPPED, MATCHES_HALF } from './feed-sql';

/** What decides the text of a feed query. Everything else is a value. */
export interface FeedShape {
    skipped: boolean;
    searching: boolean;
    halves: boolean;
    unpriced: boolean;
    /** Rows to fetch. A literal, since PostgreSQL plans a limit that it cannot see as a tenth of all rows. */
    rows: number;
}

export type FeedValues = [
    merchantId: string,
    brandId: string | null,
    beforeTime: string,
    beforeId: string,
    limit: number,
    tsquery: string | null
];
export const FEED_VALUE_TYPES = ['uuid', 'text', 'timestamptz', 'uuid', 'integer', 'tsquery'];

const BEFORE_TIME = '$3';
const BEFORE = `(${BEFORE_TIME}, $4)`;
const BRANDS = 'coalesce((select array[$2] where $2 is not null), m.brand_ids)';
const SEARCH = '$6';
const MATCHES_SEARCH = `r.search @@ ${SEARCH}`;

// Asked once for the page, it spares most merchants a look-up for each card.
const HAS_HALVES = '(select exists (select from merchant_halves where merchant_id = $1))';
const MY_OFFER = `(select row_to_json(glance) from (select o.id, o.price, o.status ${FROM_MY_OFFER}) glance)`;

function newest(rows: number, conditions: string, source = 'part_requests'): string {
    return `
        select r.id, r.expires_at as time from ${source} r
        where ${conditions} and (r.expires_at, r.id) < ${BEFORE}
        order by r.expires_at desc, r.id desc limit ${rows}`;
}

/** A page from each brand's end of the index, then the newest of those. */
function byBrand(rows: number, filters: string): string {
    return `
        select r.* from unnest(${BRANDS}) brand, lateral (${newest(rows, `r.brand_id = brand and ${filters}`)}) r
        order by time desc, id desc limit ${rows}`;
}

function byHalf(rows: number, filters: string): string {
    return `
        select distinct r.* from merchant_halves h, lateral (${newest(rows, `half_matches(h, r) and ${filters}`)}) r
        where h.merchant_id = m.user_id and h.brand_id = any (${BRANDS})
        order by time desc, id desc limit ${rows}`;
}

/** A common word fills the page from the two latest days. Only if it does not are the older matches read, as they are few. */
function bySearch(rows: number, filters: string): string {
    const latestDay = `
        select coalesce(day_number(max((select max(r.expires_at) from part_requests r
            where r.brand_id = brand and request_is_open(r) and r.expires_at <= ${BEFORE_TIME}))), 0) as day
        from unnest(${BRANDS}) brand`;
    // The fences leave the planner no index but the search index, and spare the filters the rows past the page.
    const matches = (words: string, when: string): string => `(
        select r.* from unnest(${BRANDS}) brand, lateral (
            select r.* from part_requests r
            where r.status = 'open' and r.is_searchable and ${when}
                and feed_words(r.brand_id, r.search, r.expires_at) @@ under_brand(brand, ${words})::tsquery
            offset 0) r
        order by r.expires_at desc, r.id desc offset 0)`;
    const inLatestDays = `format('( %s ) & ( %s | %s )', ${SEARCH}, day_word(latest.day), day_word(latest.day - 1))`;
    return `
        select r.* from (${latestDay}) latest, lateral (
            (${newest(rows, filters, matches(inLatestDays, 'true'))})
            union all (${newest(rows, filters, matches(`${SEARCH}::text`, 'day_number(r.expires_at) < latest.day - 1'))})
        ) r limit ${rows}`;
}

/** The one set aside last comes first. */
function bySkip(rows: number, filters: string): string {
    return `
        select s.request_id as id, s.skipped_at as time from request_skips s
        where s.merchant_id = m.user_id and (s.skipped_at, s.request_id) < ${BEFORE} and exists (
            select from part_requests r
            where r.id = s.request_id and r.brand_id = any (${BRANDS}) and ${filters} offset 0)
        order by s.skipped_at desc, s.request_id desc limit ${rows}`;
}

/** The ids and times of a page, through the index that suits the narrowest filter. */
function choosePage({ skipped, searching, halves, unpriced, rows }: FeedShape): string {
    const filters = (...more: (string | false)[]): string =>
        ['merchant_sees(m, r)', ...more, unpriced && `not ${IS_PRICED}`].filter(Boolean).join(' and ');
    const notSkipped = `not ${IS_SKIPPED}`;
    if (skipped) return bySkip(rows, filters(searching && MATCHES_SEARCH, halves && MATCHES_HALF));
    if (searching) return bySearch(rows, filters(halves && MATCHES_HALF, notSkipped));
    return (halves ? byHalf : byBrand)(rows, filters(notSkipped));
}

/** Takes FeedValues. Only the rows of the page are read in full. */
export function feedSql(shape: FeedShape): string {
    const matchesHalf = shape.halves ? 'true' : `${HAS_HALVES} and ${MATCHES_HALF}`;
    const rows = `
        select page.id, page.time,
            (select ${feedItemSql(matchesHalf, MY_OFFER)} from part_requests r where r.id = page.id) as item
        from merchants m, lateral (${choosePage(shape)}) page
        where m.user_id = $1`;
    return pageSql(rows, '$5');
}
