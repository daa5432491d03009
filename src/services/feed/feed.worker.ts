import type { Context } from '../context';
import { queueDueDigests } from './feed-digest.service';
import { followAccessChanges } from './feed-room.service';

export async function startFeedWork(context: Context): Promise<void> {
    context.chores.repeat('feed rooms', 1000, () => followAccessChanges(context));
    context.chores.repeat('feed digest', 2000, () => queueDueDigests(context, new Date()));
}
