import type { Context } from '../context';
import { PUSH_QUEUE } from './push-queue';

export function startPushWork(context: Context): Promise<void> {
    return context.jobs.work(PUSH_QUEUE, 500, () => Promise.resolve());
}
