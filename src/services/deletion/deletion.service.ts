import type { DeletionRequest } from '@contract/records/account';
import { statement } from '../../config/statement';
import { rooms } from '../../gateways/live.gateway';
import type { Context } from '../context';
import { found } from '../refusal';

// The update changes nothing. It makes a repeat give the first request back, even one that is just being committed.
const insertDeletion = statement<[userId: string], DeletionRequest>(`
    insert into deletion_requests (user_id) values ($1)
    on conflict (user_id) do update set user_id = excluded.user_id
    returning id, user_id, iso_time(created_at) as created_at, status`);

/** Triggers sign the user out and withdraw his listings, offers and requests in the same statement. */
export async function requestDeletion({ db, live }: Context, userId: string): Promise<DeletionRequest> {
    const [deletion] = await insertDeletion(db, userId);
    live.in(rooms.user(userId)).disconnectSockets(true);
    return found(deletion);
}
