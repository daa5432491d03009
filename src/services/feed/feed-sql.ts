import { thumbnailOf } from '@contract/media';

// Pieces of SQL about a merchant `m` and a request `r`.
// `offset 0` keeps a subquery a single index probe. Without it PostgreSQL may read all of a merchant's skips or
// offers first, which is cheap for the average merchant and slow for the busy one.

export const IS_SKIPPED = `exists (
    select from request_skips s where s.request_id = r.id and s.merchant_id = m.user_id offset 0)`;

export const MATCHES_HALF = `exists (
    select from merchant_halves h where h.merchant_id = m.user_id and half_matches(h, r) offset 0)`;

export const FROM_MY_OFFER = `
    from offers o where o.request_id = r.id and o.merchant_id = m.user_id and o.status in ('sent', 'accepted')`;

export const IS_PRICED = `exists (select ${FROM_MY_OFFER} offset 0)`;

/**
 * A FeedItem as JSON text. The arguments are SQL for the two fields that depend on who reads it. It is joined by hand,
 * as row_to_json looks up each column's type for every row; whatever a user wrote goes through to_json.
 */
export function feedItemSql(matchesHalf: string, myOffer: string): string {
    return `concat(
        '{"id":"', r.id, '","brandId":"', r.brand_id, '","model":', to_json(r.model), ',"year":', r.year,
        ',"partName":', to_json(r.part_name), ',"city":', to_json(r.city), ',"status":"', r.status,
        '","offerCount":', r.offer_count, ',"createdAt":"', iso_time(r.created_at),
        '","expiresAt":"', iso_time(r.expires_at),
        '","thumbnailUrl":', coalesce(to_json(r.photo_urls[1] || '${thumbnailOf('')}'), 'null'),
        ',"matchesHalf":', (${matchesHalf})::text, ',"myOffer":', coalesce(${myOffer}, 'null'), '}')`;
}
