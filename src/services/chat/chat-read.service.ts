import type { chatEndpoints } from '@contract/endpoints/chat';
import type { InputOf } from '@contract/endpoints/endpoint';
import type { Conversation, Message } from '@contract/records/chat';
import type { Page } from '@contract/records/common';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { pageSql, pageText, positionOf, type PageRequest, type PageRow } from '../paging';
import { found, Refusal } from '../refusal';
import type { Caller } from '../session/caller';

// The thread `c` as the user $1 sees it.
const conversationJson = `(
    select json_build_object(
        'id', c.id, 'requestId', c.request_id, 'customerId', c.customer_id, 'merchantId', c.merchant_id,
        'lastMessageAt', iso_time(c.last_message_at),
        'unreadMerchant', c.unread_merchant, 'unreadCustomer', c.unread_customer,
        'otherName', case when c.customer_id = $1
            then (select shop_name from merchants where user_id = c.merchant_id)
            else (select given_name(name) from users where id = c.customer_id and erased_at is null) end,
        'part', part_json(r),
        'offer', (
            select json_build_object('id', o.id, 'price', o.price, 'status', offer_status(o, r)) from offers o
            where o.request_id = c.request_id and o.merchant_id = c.merchant_id
            order by o.created_at desc, o.id desc limit 1),
        'lastMessage', (select message_json(m) from messages m where m.conversation_id = c.id and m.seq = c.last_seq))
    from part_requests r where r.id = c.request_id)::text`;

const latestThreadsSql = (sideColumn: string): string => `(
    select * from conversations where ${sideColumn} = $1 and (last_message_at, id) < ($2, $3)
    order by last_message_at desc, id desc limit $4::integer + 1)`;

// A merchant may post requests too, so a list takes a page from each side's index and keeps the newest.
const selectConversations = statement<[userId: string, time: string, id: string, limit: number], PageRow>(
    pageSql(
        `select ${conversationJson} as item, c.last_message_at as time, c.id
        from (
            ${latestThreadsSql('merchant_id')} union all ${latestThreadsSql('customer_id')}
            order by last_message_at desc, id desc limit $4::integer + 1) c`,
        '$4'
    )
);

export async function listConversations(
    { db }: Context,
    caller: Caller,
    { cursor, limit }: PageRequest
): Promise<JsonText<Page<Conversation>>> {
    const { time, id } = positionOf(cursor);
    return pageText(await selectConversations(db, caller.userId, time, id, limit));
}

const selectConversation = statement<[userId: string, conversationId: string], { item: string }>(`
    select ${conversationJson} as item from conversations c where c.id = $2 and $1 in (c.customer_id, c.merchant_id)`);

export async function readConversation(
    { db }: Context,
    caller: Caller,
    conversationId: string
): Promise<JsonText<Conversation>> {
    return new JsonText(found((await selectConversation(db, caller.userId, conversationId))[0]).item);
}

const selectUnread = statement<[userId: string], { count: number }>(`
    select (
        (select coalesce(sum(unread_merchant), 0) from conversations where merchant_id = $1 and unread_merchant > 0)
        + (select coalesce(sum(unread_customer), 0) from conversations where customer_id = $1 and unread_customer > 0)
    )::integer as count`);

export async function countUnread({ db }: Context, caller: Caller): Promise<{ count: number }> {
    return found((await selectUnread(db, caller.userId))[0]);
}

// A thread's numbers have no gaps, so a page is a range of them, and its cursor is the lowest.
const selectMessages = statement<
    [userId: string, conversationId: string, beforeSeq: number | null, afterSeq: number, limit: number],
    PageRow
>(`
    select page.*
    from conversations c, least(c.last_seq + 1, $3::integer) as before_seq
    cross join lateral (
        select coalesce(string_agg(message_json(m)::text, ',' order by m.seq desc), '') as items,
            case when min(m.seq) > $4::integer + 1 then min(m.seq)::text end as cursor
        from messages m
        where m.conversation_id = $2 and m.seq < before_seq and m.seq >= greatest(before_seq - $5::integer, $4 + 1)) page
    where c.id = $2 and $1 in (c.customer_id, c.merchant_id)`);

export async function listMessages(
    { db }: Context,
    caller: Caller,
    conversationId: string,
    { cursor, afterSeq = 0, limit }: InputOf<typeof chatEndpoints.listMessages>
): Promise<JsonText<Page<Message>>> {
    if (cursor !== undefined && !/^\d{1,9}$/.test(cursor)) {
        throw new Refusal('invalid_input', { fields: { cursor: 'cursor_invalid' } });
    }
    const beforeSeq = cursor === undefined ? null : Number(cursor);
    const [page] = await selectMessages(db, caller.userId, conversationId, beforeSeq, afterSeq, limit);
    return pageText([found(page)]);
}
