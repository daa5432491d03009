import pg from 'pg';
import pino from 'pino';
import { describeWith } from '../../../tests/support/needs';
import { createDatabase } from '../../../tests/support/postgres';
import { startJobs } from '../jobs';

describeWith('initdb')('the job queue', () => {
    test.each([1, 2, 3])('opens on six servers at the same moment (round %i)', async () => {
        const connectionString = await createDatabase(process.env.TEST_POSTGRES_URL);
        const pools = Array.from({ length: 6 }, () => new pg.Pool({ connectionString, max: 3 }));
        const servers = await Promise.all(pools.map((pool) => startJobs({ pool }, pino())));
        const opened = await Promise.allSettled(servers.map((jobs) => jobs.work('push', 1, async () => undefined)));
        await Promise.all(servers.map((jobs) => jobs.stop()));
        await Promise.all(pools.map((pool) => pool.end()));
        expect(opened.map(({ status, reason }) => reason?.message ?? status)).toEqual(Array(6).fill('fulfilled'));
    });
});
