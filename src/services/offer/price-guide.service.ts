import type { PartSummary } from '@contract/records/common';
import type { PriceGuide } from '@contract/records/offer';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { positionOf } from '../paging';
import { found } from '../refusal';
import { ACCESS_COLUMNS, requireVisible, type RequestAccess } from '../request/request-access';
import { samePartWord } from '../search/search.service';
import type { Caller } from '../session/caller';

const FEWEST_LISTINGS = 3;
// This bounds the cost, and leaves out prices too old to go by.
const NEWEST_LISTINGS = 100;

const selectPart = statement<[requestId: string, merchantId: string], RequestAccess & Omit<PartSummary, 'year'>>(`
    select ${ACCESS_COLUMNS}, r.brand_id, r.model, r.part_name
    from part_requests r, merchants m where r.id = $1 and m.user_id = $2`);

// The offer that he is editing is left out of both: a slipped zero must not vouch for itself.
const selectGuide = statement<
    [requestId: string, merchantId: string, samePart: string, time: string, id: string],
    PriceGuide
>(`
    with editing as (select id from offers where request_id = $1 and merchant_id = $2 and status = 'sent')
    select (
        select json_build_object('price', price, 'at', iso_time(created_at)) from public_listings
        where merchant_id = $2 and same_part_word(search) = $3 and id not in (select id from editing)
        order by created_at desc limit 1
    ) as my_last, (
        select json_build_object('low', min(price), 'high', max(price), 'count', count(*),
            'middle', round((percentile_cont(0.5) within group (order by price))::numeric))
        from find_listings(quote_literal($3)::tsquery, $4, $5, ${NEWEST_LISTINGS})
        where id not in (select id from editing)
        having count(*) >= ${FEWEST_LISTINGS}
    ) as market`);

/** `market` comes from public listings alone, so it tells a merchant nothing that a visitor could not see. */
export async function readPriceGuide({ db }: Context, caller: Caller, requestId: string): Promise<PriceGuide> {
    const part = requireVisible((await selectPart(db, requestId, caller.userId))[0]);
    const { time, id } = positionOf(undefined);
    return found((await selectGuide(db, requestId, caller.userId, samePartWord(part), time, id))[0]);
}
