import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Database, Queries } from './database';
import type { Log } from './log';

export interface Job<Data> {
    id: string;
    data: Data;
}

/** Jobs hold ids only, never personal values, and run at least once. */
export interface Jobs {
    /** Queues inside the caller's transaction, so the jobs exist only if the change does. */
    add: <Data extends object>(
        db: Queries,
        queue: string,
        jobs: Data[],
        options?: { startAfter?: Date }
    ) => Promise<void>;
    /** A handler that throws has its whole batch retried. */
    work: <Data>(queue: string, batchSize: number, handle: (jobs: Job<Data>[]) => Promise<void>) => Promise<void>;
    stop: () => Promise<void>;
}

// Doubling from about a second, 17 retries span more than 24 hours.
const RETRIES = { retryLimit: 17, retryDelay: 1, retryBackoff: true, expireInSeconds: 60 };

export async function startJobs({ pool }: Database, log: Log): Promise<Jobs> {
    const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) }, schedule: false });
    boss.on('error', (err) => log.warn({ err }, 'job queue error'));
    await boss.start();
    return {
        add: (db, name, jobs, options) =>
            boss.insert(
                jobs.map((data) => ({ name, data, ...RETRIES, ...options })),
                { db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) } }
            ),
        work: async (name, batchSize, handle) => {
            await boss.createQueue(name);
            await boss.work(name, { batchSize, pollingIntervalSeconds: 0.5 }, handle);
        },
        stop: () => boss.stop({ graceful: true, wait: true, timeout: 5000 })
    };
}
