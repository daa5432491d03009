import { randomUUID } from 'node:crypto';
import { succeeded } from './client';

/** `[status, code]`, to compare a refusal in one line. */
export async function refusalOf(call) {
    const { status, body } = await call;
    return [status, body.error?.code];
}

export const accept = (customer, { id, version }) => customer.post(`/offers/${id}/accept`, { version });
export const decline = (customer, { id }) => customer.post(`/offers/${id}/decline`);
export const change = (merchant, { id }, fields) => merchant.patch(`/offers/${id}`, fields);

/** Every item of a paged list, in the list's order. */
export async function everyItem(client, path, limit = 50) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
        const page = await succeeded(
            client.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`)
        );
        items.push(...page.items);
        cursor = page.nextCursor;
    }
    return items;
}

/** A thread's messages, oldest first. */
export async function threadOf(client, conversationId) {
    return (await everyItem(client, `/conversations/${conversationId}/messages`)).reverse();
}

/** Gives the acknowledgement: the stored message, or `{ error }`. */
export function say({ socket }, conversationId, body, fields = {}) {
    return socket.emitWithAck('message:send', {
        conversationId,
        clientId: randomUUID(),
        kind: 'text',
        body,
        ...fields
    });
}

/** Copies each push job as it is queued, since the worker deletes them. Gives a reader of one user's push kinds. */
export async function recordQueuedPushes(server) {
    await server.sql(`
        create table queued_pushes (place serial, job jsonb);
        create function record_push() returns trigger language plpgsql as $$
            begin insert into queued_pushes (job) values (new.data); return null; end $$;
        create trigger record_push after insert on pgboss.job for each row
            when (new.name = 'push' and new.data ->> 'kind' not in ('new_requests', 'shop_approved'))
            execute function record_push()`);
    return async ({ id }) => {
        const rows = await server.sql(`select job from queued_pushes where job ->> 'userId' = $1 order by place`, [id]);
        return rows.map(({ job }) => job.kind);
    };
}
