import type { Queries } from '../../config/database';
import type { Context } from '../context';

export const PUSH_QUEUE = 'push';

/** `userId` is the recipient. The words are chosen when the push is sent, so the queue holds nothing personal. */
export type PushJob = { userId: string } & (
    | { kind: 'offer_new' | 'offer_changed' | 'offer_accepted'; offerId: string }
    | { kind: 'request_reopened'; requestId: string }
    | { kind: 'message'; messageId: string }
    /** `requestId` is the newest of them. */
    | { kind: 'new_requests'; requestId: string; count: number }
    | { kind: 'shop_approved' }
);

/** One prepared statement, and none for an empty list. A trigger does the same with `queue_job('push', job)`. */
export function queuePushes(context: Context, tx: Queries, jobs: PushJob[]): Promise<void> {
    return context.jobs.add(tx, PUSH_QUEUE, jobs);
}
