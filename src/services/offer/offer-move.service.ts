import type { InputOf } from '@contract/endpoints/endpoint';
import type { offerEndpoints } from '@contract/endpoints/offer';
import { statusAfter, type OfferAction, type Side } from '@contract/offer-moves';
import type { Offer, OfferStatus, ReceivedOffer } from '@contract/records/offer';
import type { PartRequest } from '@contract/records/request';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { announceRequestGone } from '../feed/feed-live.service';
import { JsonText } from '../json-text';
import { attachPhotos } from '../media/photo-write.service';
import { found, Refusal } from '../refusal';
import type { Caller } from '../session/caller';
import { announceMoves, type OfferNews } from './offer-notice.service';
import { readOffer, readReceivedOffer } from './offer-read.service';
import { termColumns } from './offer-terms';

const actAs = statement<[userId: string], unknown>('select act_as($1)');
const selectOwnNews = statement<[], { news: OfferNews[] }>('select offer_news(own_offer_events()) as news');

/** Runs the work in one transaction, then announces every offer that the triggers moved. */
async function moving<Result>(
    context: Context,
    caller: Caller,
    work: (tx: Queries) => Promise<Result>
): Promise<Result> {
    const [result, rows] = await context.db.transaction().execute(async (tx) => {
        await actAs(tx, caller.userId);
        return [await work(tx), await selectOwnNews(tx)] as const;
    });
    for (const { news } of rows) await announceMoves(context, news);
    return result;
}

const lockRequestOfOffer = statement<[offerId: string, userId: string, side: Side], unknown>(`
    select from offers o join part_requests r on r.id = o.request_id
    where o.id = $1 and $2 = case $3 when 'merchant' then o.merchant_id else r.customer_id end
    for no key update of r`);

interface Standing {
    status: OfferStatus;
    version: number;
    shopTrades: boolean;
}

const selectStanding = statement<[offerId: string], Standing>(`
    select offer_status(o, r) as status, o.version,
        exists (select from merchants where user_id = o.merchant_id and status = 'approved')
            and not exists (select from deletion_requests where user_id = o.merchant_id) as shop_trades
    from offers o join part_requests r on r.id = o.request_id
    where o.id = $1`);

/** Locks the offer's request, and refuses unless the caller is that side of the offer and the table allows the action. */
async function beginMove(
    tx: Queries,
    caller: Caller,
    offerId: string,
    side: Side,
    action: OfferAction
): Promise<Standing & { to: OfferStatus }> {
    found((await lockRequestOfOffer(tx, offerId, caller.userId, side))[0]);
    // A statement of its own: the one that waited for the lock still sees the offer as it was before the wait.
    const standing = found((await selectStanding(tx, offerId))[0]);
    const to = statusAfter(standing.status, action);
    if (!to) throw new Refusal('offer_state');
    return { ...standing, to };
}

const setStatus = statement<[offerId: string, status: OfferStatus], unknown>(
    'update offers set status = $2 where id = $1'
);
const setTerms = statement<[offerId: string, terms: string], unknown>(
    'select edit_offer(o, $2) from offers o where id = $1'
);

const merchantActions = { withdrawn: 'withdraw', sold: 'markSold', not_sold: 'markNotSold' } as const;

export function changeOffer(
    context: Context,
    caller: Caller,
    offerId: string,
    { status, ...terms }: InputOf<typeof offerEndpoints.changeOffer>
): Promise<JsonText<Offer>> {
    return moving(context, caller, async (tx) => {
        const { to } = await beginMove(tx, caller, offerId, 'merchant', status ? merchantActions[status] : 'edit');
        if (status) {
            await setStatus(tx, offerId, to);
        } else {
            await setTerms(tx, offerId, termColumns(terms));
            await attachPhotos(tx, caller.userId, terms.photoUrls ?? [], { offerId });
        }
        return readOffer({ db: tx }, caller, offerId);
    });
}

/** `version` is the one that the customer saw: nobody accepts terms that changed under him. */
export function acceptOffer(
    context: Context,
    caller: Caller,
    offerId: string,
    { version }: InputOf<typeof offerEndpoints.acceptOffer>
): Promise<JsonText<ReceivedOffer>> {
    return moving(context, caller, async (tx) => {
        const move = await beginMove(tx, caller, offerId, 'customer', 'accept');
        if (!move.shopTrades) throw new Refusal('offer_unavailable');
        if (move.version !== version) throw new Refusal('offer_changed');
        await setStatus(tx, offerId, move.to);
        return readReceivedOffer({ db: tx }, caller, offerId);
    });
}

/** Also backs out of an accepted offer. */
export function declineOffer(context: Context, caller: Caller, offerId: string): Promise<JsonText<ReceivedOffer>> {
    return moving(context, caller, async (tx) => {
        const { to } = await beginMove(tx, caller, offerId, 'customer', 'decline');
        await setStatus(tx, offerId, to);
        return readReceivedOffer({ db: tx }, caller, offerId);
    });
}

const lockOwnRequest = statement<[requestId: string, customerId: string], { isOpen: boolean; brandId: string }>(`
    select request_is_open(r) as is_open, brand_id from part_requests r
    where id = $1 and customer_id = $2
    for no key update`);
const setClosed = statement<[requestId: string], { request: string }>(`
    update part_requests r set status = 'closed' where id = $1 returning request_json(r)::text as request`);

export async function closeRequest(
    context: Context,
    caller: Caller,
    requestId: string
): Promise<JsonText<PartRequest>> {
    const { brandId, request } = await moving(context, caller, async (tx) => {
        const locked = found((await lockOwnRequest(tx, requestId, caller.userId))[0]);
        if (!locked.isOpen) throw new Refusal('request_unavailable');
        return { ...locked, ...found((await setClosed(tx, requestId))[0]) };
    });
    await announceRequestGone(context, { id: requestId, brandId });
    return new JsonText(request);
}
