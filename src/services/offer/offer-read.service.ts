import type { InputOf } from '@contract/endpoints/endpoint';
import type { offerEndpoints } from '@contract/endpoints/offer';
import { limits } from '@contract/limits';
import type { Page } from '@contract/records/common';
import {
    offerStatuses,
    type Offer,
    type OfferCounts,
    type OfferStatus,
    type ReceivedOffer
} from '@contract/records/offer';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { pageSql, pageText, positionOf, type PageRequest, type PageRow } from '../paging';
import { found } from '../refusal';
import type { Caller } from '../session/caller';

type Reader = Pick<Context, 'db'>;
type PageValues = [ownerId: string, time: string, id: string, limit: number];

/** `offer_status`, spelt so that the index on merchant and status answers it without reading the requests. */
function hasStatus(status: OfferStatus): string {
    if (status === 'sent') return `status = 'sent' and request_expires_at > now()`;
    if (status === 'expired') return `status = 'sent' and request_expires_at <= now()`;
    return `status = '${status}'`;
}

// The fixed inner limit lets PostgreSQL keep one plan; with a parameter alone it plans every call anew.
function myOffersSql(condition: string): string {
    const rows = `
        select offer_json(o, r)::text as item, o.created_at as time, o.id
        from (
            select * from (
                select * from offers
                where merchant_id = $1 and ${condition} and (created_at, id) < ($2, $3)
                order by created_at desc, id desc limit ${limits.page.max + 1}) newest
            order by created_at desc, id desc limit (select $4::integer + 1)) o
        cross join lateral (select * from part_requests where id = o.request_id limit 1) r`;
    return pageSql(rows, '$4');
}

const selectAllMine = statement<PageValues, PageRow>(myOffersSql('true'));
const selectMineByStatus = new Map(
    offerStatuses.map((status) => [status, statement<PageValues, PageRow>(myOffersSql(hasStatus(status)))])
);

export async function listMyOffers(
    { db }: Reader,
    caller: Caller,
    { status, cursor, limit }: InputOf<typeof offerEndpoints.listMyOffers>
): Promise<JsonText<Page<Offer>>> {
    const { time, id } = positionOf(cursor);
    const select = (status && selectMineByStatus.get(status)) ?? selectAllMine;
    return pageText(await select(db, caller.userId, time, id, limit));
}

// No tally can follow the clock, so the unexpired offers are counted. They are those of the last 14 days at most.
const selectCounts = statement<[merchantId: string], { stored: Partial<OfferCounts> | null; unexpired: number }>(`
    select (
        select json_object_agg(status, count)
        from (select status, sum(count) as count from offer_tallies where merchant_id = $1 group by status) tallied
    ) as stored, (select count(*)::integer from offers where merchant_id = $1 and ${hasStatus('sent')}) as unexpired`);

const NO_OFFERS = Object.fromEntries(offerStatuses.map((status) => [status, 0])) as OfferCounts;

export async function countMyOffers({ db }: Reader, caller: Caller): Promise<OfferCounts> {
    const { stored, unexpired } = found((await selectCounts(db, caller.userId))[0]);
    const counts = { ...NO_OFFERS, ...stored };
    return { ...counts, sent: unexpired, expired: counts.sent - unexpired };
}

const selectOffer = statement<[offerId: string, merchantId: string], { item: string }>(`
    select offer_json(o, r)::text as item from offers o join part_requests r on r.id = o.request_id
    where o.id = $1 and o.merchant_id = $2`);

export async function readOffer({ db }: Reader, caller: Caller, offerId: string): Promise<JsonText<Offer>> {
    return new JsonText(found((await selectOffer(db, offerId, caller.userId))[0]).item);
}

// The second join on merchants finds a row only once the customer has accepted: it gives the phone and the pin.
const receivedOffersSql = `
    select (offer_json(o, r)::jsonb || jsonb_build_object('shop', jsonb_build_object(
            'name', shop.shop_name, 'city', shop.city, 'phone', agreed.phone, 'lat', agreed.lat, 'lng', agreed.lng)
        ))::text as item, o.created_at as time, o.id
    from offers o
    join part_requests r on r.id = o.request_id
    left join merchants shop on shop.user_id = o.merchant_id
    left join merchants agreed on agreed.user_id = o.merchant_id and o.status in ('accepted', 'sold')`;

const selectReceivedOffer = statement<[offerId: string, customerId: string], { item: string }>(
    `${receivedOffersSql} where o.id = $1 and r.customer_id = $2`
);

export async function readReceivedOffer(
    { db }: Reader,
    caller: Caller,
    offerId: string
): Promise<JsonText<ReceivedOffer>> {
    return new JsonText(found((await selectReceivedOffer(db, offerId, caller.userId))[0]).item);
}

const receivedPageSql = pageSql(
    `${receivedOffersSql} where r.id = $1 and (o.created_at, o.id) < ($2, $3)
    order by o.created_at desc, o.id desc limit $4::integer + 1`,
    '$4'
);
const selectReceivedOffers = statement<[...PageValues, customerId: string], PageRow>(
    `select * from (${receivedPageSql}) page where exists (select from part_requests where id = $1 and customer_id = $5)`
);

export async function listReceivedOffers(
    { db }: Reader,
    caller: Caller,
    requestId: string,
    { cursor, limit }: PageRequest
): Promise<JsonText<Page<ReceivedOffer>>> {
    const { time, id } = positionOf(cursor);
    const [page] = await selectReceivedOffers(db, requestId, time, id, limit, caller.userId);
    return pageText([found(page)]);
}
