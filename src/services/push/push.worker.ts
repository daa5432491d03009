import type { Job } from '../../config/jobs';
import { createPushGateway, type Push, type PushGateway } from '../../gateways/push.gateway';
import type { Context } from '../context';
import { PUSH_QUEUE, type PushJob } from './push-queue';
import { readPushFacts, type PushFacts } from './push-read.service';
import { wordPush } from './push-words';

const BATCH = 1000;

/** A push that reached some of a user's devices is queued again for the others alone, under its first id. */
type QueuedPush = PushJob & { remainder?: { pushId: string; sessionIds: string[] } };

function pushOf({ id, data }: Job<QueuedPush>, facts: PushFacts): Push {
    const { kind, userId, remainder } = data;
    const devices = facts.devices.filter(({ sessionId }) => remainder?.sessionIds.includes(sessionId) ?? true);
    return { id: remainder?.pushId ?? id, kind, userId, content: wordPush(data, facts), devices };
}

/** Gives the ids of the jobs that reached no device. */
async function sendBatch(context: Context, gateway: PushGateway, jobs: Job<QueuedPush>[]): Promise<string[]> {
    const factsByJob = new Map((await readPushFacts(context.db, jobs)).map((facts) => [facts.jobId, facts]));
    const sendable = jobs.flatMap((job) => {
        const facts = factsByJob.get(job.id);
        return facts ? [{ job, push: pushOf(job, facts) }] : [];
    });
    const missed = new Map<Push, string[]>();
    for (const { push, device } of await gateway.send(sendable.map(({ push }) => push)))
        missed.set(push, [...(missed.get(push) ?? []), device.sessionId]);

    const failedIds: string[] = [];
    const remainders: QueuedPush[] = [];
    for (const { job, push } of sendable) {
        const sessionIds = missed.get(push);
        if (sessionIds?.length === push.devices.length) failedIds.push(job.id);
        else if (sessionIds) remainders.push({ ...job.data, remainder: { pushId: push.id, sessionIds } });
    }
    await context.jobs.add(context.db, PUSH_QUEUE, remainders);
    return failedIds;
}

export function startPushWork(context: Context): Promise<void> {
    const gateway = createPushGateway(context.settings, context.log, context.live);
    return context.jobs.work<QueuedPush>(PUSH_QUEUE, BATCH, (jobs) => sendBatch(context, gateway, jobs));
}
