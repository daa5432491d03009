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

/** A FeedItem as JSON. The arguments are SQL for the two fields that depend on who reads it. */
export function feedItemSql(matchesHalf: string, myOffer: string): string {
    return `(select row_to_json(card) from (
        select r.id, r.brand_id as "brandId", r.model, r.year, r.part_name as "partName", r.city, r.status,
            r.offer_count as "offerCount", iso_time(r.created_at) as "createdAt", iso_time(r.expires_at) as "expiresAt",
            r.photo_urls[1] || '${thumbnailOf('')}' as "thumbnailUrl",
            ${matchesHalf} as "matchesHalf", ${myOffer} as "myOffer") card)`;
}
