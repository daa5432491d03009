import PgBoss from 'pg-boss';
import { createChores } from './chores';
import type { Database, Queries } from './database';
import type { Log } from './log';
import { statement } from './statement';

export interface Job<Data> {
    id: string;
    data: Data;
}

/** Gives the ids of the jobs to try again, if any. Throwing retries the whole batch. It must end within 20 seconds. */
export type JobHandler<Data> = (jobs: Job<Data>[]) => Promise<string[] | void>;

/** Jobs hold ids only, never personal values, and run at least once. */
export interface Jobs {
    /** Queues inside the caller's transaction, so the jobs exist only if the change does. */
    add: <Data extends object>(db: Queries, queue: string, jobs: Data[]) => Promise<void>;
    work: <Data>(queue: string, batchSize: number, handle: JobHandler<Data>) => Promise<void>;
    stop: () => Promise<void>;
}

const POLL_MS = 250;

const insertJobs = statement<[queue: string, jobs: string], never>(
    'select queue_job($1, job) from jsonb_array_elements($2) job'
);

/** Says whether the batch was full, in which case more may be waiting. */
async function runBatch<Data>(
    boss: PgBoss,
    queue: string,
    batchSize: number,
    handle: JobHandler<Data>
): Promise<boolean> {
    const jobs = await boss.fetch<Data>(queue, { batchSize, priority: false });
    if (jobs.length === 0) return false;
    const ids = jobs.map(({ id }) => id);
    let failed = new Set(ids);
    try {
        failed = new Set((await handle(jobs)) ?? []);
    } finally {
        // pg-boss would keep finished jobs for a week.
        const finished = ids.filter((id) => !failed.has(id));
        if (finished.length > 0) await boss.deleteJob(queue, finished);
        if (failed.size > 0) await boss.fail(queue, [...failed]);
    }
    return jobs.length === batchSize;
}

/** pg-boss makes tables on first start and for each new queue, and two servers doing so can deadlock. */
async function oneServerAtATime(pool: Database['pool'], work: () => Promise<unknown>): Promise<void> {
    // The embedded database has one server, and no second connection to hold a lock with.
    if (pool.options.max === 1) return void (await work());
    const holder = await pool.connect();
    try {
        await holder.query(`select pg_advisory_lock(hashtext('job queue set-up'))`);
        await work();
    } finally {
        // Closing the connection frees its lock.
        holder.release(true);
    }
}

export async function startJobs({ pool }: Database, log: Log): Promise<Jobs> {
    const boss = new PgBoss({
        db: { executeSql: (text, values) => pool.query(text, values) },
        schedule: false,
        // Maintenance is what hands a dead server's jobs back to the queue.
        maintenanceIntervalSeconds: 5
    });
    boss.on('error', (err) => log.warn({ err }, 'job queue error'));
    await oneServerAtATime(pool, () => boss.start());
    const workers = createChores(log);
    let stopping = false;
    return {
        add: async (db, queue, jobs) => {
            if (jobs.length > 0) await insertJobs(db, queue, JSON.stringify(jobs));
        },
        // pg-boss's own worker pauses even after a full batch, and fails or completes a batch only as a whole.
        work: async (queue, batchSize, handle) => {
            await oneServerAtATime(pool, () => boss.createQueue(queue));
            workers.repeat(`${queue} jobs`, POLL_MS, async () => {
                while (!stopping && (await runBatch(boss, queue, batchSize, handle)));
            });
        },
        stop: async () => {
            stopping = true;
            await workers.stop();
            await boss.stop({ graceful: false, wait: true });
        }
    };
}
