import type { Page } from '@contract/records/common';
import type { PartRequest, RequestDetail } from '@contract/records/request';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { FROM_MY_OFFER, IS_SKIPPED, MATCHES_HALF } from '../feed/feed-sql';
import type { JsonText } from '../json-text';
import { pageSql, pageText, positionOf, type PageRequest, type PageRow } from '../paging';
import { requireAccess, type Caller } from '../session/caller';
import { ACCESS_COLUMNS, requireVisible, type RequestAccess } from './request-access';

const selectMine = statement<[customerId: string, time: string, id: string, limit: number], PageRow>(
    pageSql(
        `select request_json(r)::text as item, r.created_at as time, r.id from part_requests r
        where r.customer_id = $1 and (r.created_at, r.id) < ($2, $3)
        order by r.created_at desc, r.id desc limit $4 + 1`,
        '$4'
    )
);

type DetailRow = RequestAccess & { request: PartRequest; extras: Omit<RequestDetail, keyof PartRequest> };

const selectDetail = statement<[userId: string, requestId: string], DetailRow>(`
    select ${ACCESS_COLUMNS}, request_json(r) as request,
        json_build_object('customerName', given_name(customer.name), 'matchesHalf', ${MATCHES_HALF},
            'skipped', ${IS_SKIPPED}, 'myOffer', (select offer_json(o, r) ${FROM_MY_OFFER})) as extras
    from part_requests r
    join users customer on customer.id = r.customer_id
    left join merchants m on m.user_id = $1
    where r.id = $2`);

export async function listMyRequests(
    { db }: Context,
    { userId }: Caller,
    { cursor, limit }: PageRequest
): Promise<JsonText<Page<PartRequest>>> {
    const { time, id } = positionOf(cursor);
    return pageText(await selectMine(db, userId, time, id, limit));
}

/** Its customer reads it in any status; anyone else only while it is in his feed. */
export async function readRequest({ db }: Context, caller: Caller, requestId: string): Promise<RequestDetail> {
    const [row] = await selectDetail(db, caller.userId, requestId);
    const isOwn = row?.request.customerId === caller.userId;
    if (!isOwn && caller.shopStatus) requireAccess(caller, 'approved');
    const { request, extras } = isOwn ? row : requireVisible(row);
    return { ...request, ...extras };
}
