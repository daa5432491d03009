import type * as z from 'zod';
import type { Conversation, Message } from '@contract/records/chat';
import type { messageInput } from '@contract/socket';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import { rooms } from '../../gateways/live.gateway';
import type { Context } from '../context';
import type { JsonText } from '../json-text';
import { spendAllowance } from '../limit/limit.service';
import { attachPhotos } from '../media/photo-write.service';
import { found, Refusal } from '../refusal';
import { requireAccess, type Caller } from '../session/caller';
import { announceMessage } from './chat-notice.service';
import { readConversation } from './chat-read.service';

const openThread = statement<[merchantId: string, requestId: string], { id: string | null; serves: boolean }>(`
    with locked as (select r from part_requests r where r.id = $2 for no key update)
    select merchant_serves(m, r) as serves, case when merchant_sees(m, r) then thread_for(r, $1)
        else (select id from conversations where request_id = $2 and merchant_id = $1) end as id
    from locked, merchants m where m.user_id = $1`);

/** A new thread needs a request that he can see. One that he already has opens whatever became of the request. */
export async function startConversation(
    context: Context,
    caller: Caller,
    { requestId }: { requestId: string }
): Promise<JsonText<Conversation>> {
    const { id, serves } = found((await openThread(context.db, caller.userId, requestId))[0]);
    if (!id) throw new Refusal(serves ? 'request_unavailable' : 'not_found');
    return readConversation(context, caller, id);
}

interface Thread {
    isMerchant: boolean;
    otherId: string;
    lastSeq: number;
    unread: number;
}

const selectLockedThread = statement<[conversationId: string, userId: string], Thread>(`
    select merchant_id = $2 as is_merchant, last_seq,
        case merchant_id when $2 then customer_id else merchant_id end as other_id,
        case merchant_id when $2 then unread_merchant else unread_customer end as unread
    from conversations where id = $1 and $2 in (customer_id, merchant_id)
    for no key update`);

async function lockThread(tx: Queries, caller: Caller, conversationId: string): Promise<Thread> {
    return found((await selectLockedThread(tx, conversationId, caller.userId))[0]);
}

type MessageKey = [conversationId: string, senderId: string, clientId: string];

const selectStored = statement<MessageKey, { message: Message }>(`
    select message_json(m) as message from messages m where conversation_id = $1 and sender_id = $2 and client_id = $3`);

const insertMessage = statement<
    [...MessageKey, kind: string, body: string, imageUrl: string | null],
    { message: Message }
>(`
    insert into messages as m (conversation_id, sender_id, client_id, kind, body, image_url)
    values ($1, $2, $3, $4, $5, $6)
    returning message_json(m) as message`);

/** A repeated `clientId` gives the stored message, and stores and sends nothing. */
export async function sendMessage(
    context: Context,
    caller: Caller,
    { conversationId, clientId, kind, body, imageUrl }: z.output<typeof messageInput>
): Promise<Message> {
    await spendAllowance(context, 'messages', caller.userId);
    const key: MessageKey = [conversationId, caller.userId, clientId];
    const { message, recipientId } = await context.db.transaction().execute(async (tx) => {
        const thread = await lockThread(tx, caller, conversationId);
        // Before the shop's standing: a message that got through must never show as failed.
        const [stored] = await selectStored(tx, ...key);
        if (stored) return { ...stored, recipientId: null };
        if (thread.isMerchant || caller.shopStatus === 'suspended') requireAccess(caller, 'approved');
        const inserted = found((await insertMessage(tx, ...key, kind, body ?? '', imageUrl))[0]);
        if (imageUrl) await attachPhotos(tx, caller.userId, [imageUrl], { conversationId });
        return { ...inserted, recipientId: thread.otherId };
    });
    if (recipientId) announceMessage(context, message, recipientId);
    return message;
}

// The unread ones are the other side's last few, so a long thread is not walked.
const setRead = statement<[conversationId: string, readerId: string, unread: number], { at: string }>(`
    with marked as (
        update messages set read_at = statement_timestamp() where id in (
            select id from messages where conversation_id = $1 and sender_id <> $2 order by seq desc limit $3))
    update conversations set
        unread_merchant = case merchant_id when $2 then 0 else unread_merchant end,
        unread_customer = case customer_id when $2 then 0 else unread_customer end
    where id = $1
    returning iso_time(statement_timestamp()::timestamptz(3)) as at`);

/** Marks everything that the other side has sent so far. */
export async function markRead(context: Context, caller: Caller, conversationId: string): Promise<void> {
    await spendAllowance(context, 'reads', caller.userId);
    const { otherId, lastSeq, at } = await context.db.transaction().execute(async (tx) => {
        const thread = await lockThread(tx, caller, conversationId);
        const [marked] = thread.unread > 0 ? await setRead(tx, conversationId, caller.userId, thread.unread) : [];
        return { ...thread, at: marked?.at };
    });
    if (!at) return;
    context.live
        .to([rooms.user(otherId), rooms.user(caller.userId)])
        .emit('message:read', { conversationId, userId: caller.userId, seq: lastSeq, at });
}
