import { mkdir } from 'node:fs/promises';
import { createChores } from './config/chores';
import { openDatabase } from './config/database';
import { startEmbeddedDatabase } from './config/embedded-database';
import { startJobs } from './config/jobs';
import { createLog } from './config/log';
import { migrate } from './config/migrations';
import { loadSigningKey } from './config/secrets';
import type { Settings } from './config/settings';
import { servesLocalProxy } from './config/settings-rules';
import { loadCredentials } from './config/tls/secure-server';
import { createCodeSenders } from './gateways/code.gateway';
import { createLiveServer } from './gateways/live.gateway';
import { connectRedis } from './gateways/redis.gateway';
import { listen } from './listener';
import { startBackgroundWork } from './services/background';
import type { Context } from './services/context';
import { createCounters } from './services/limit/allowances';
import { addSampleMarket } from './services/sample/sample-market.service';
import { createCallerLoader } from './services/session/session-read.service';

export interface RunningServer {
    url: string;
    context: Context;
    stop: () => Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
    const closers: (() => Promise<void>)[] = [];
    const stop = async (): Promise<void> => {
        for (const close of closers.splice(0).reverse()) await close();
    };
    try {
        await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
        const credentials = servesLocalProxy(settings) ? undefined : await loadCredentials(settings);
        const log = createLog(settings);
        const database = await openDatabase(settings, log, startEmbeddedDatabase);
        closers.push(database.close);
        const { db } = database;
        const { isNew } = await migrate(db);
        const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL, log) : undefined;
        if (redis) closers.push(redis.close);
        const jobs = await startJobs(database, log);
        const chores = createChores(log);
        closers.push(jobs.stop, chores.stop);
        const context: Context = {
            settings,
            log,
            db,
            jobs,
            chores,
            live: createLiveServer(redis),
            signingKey: await loadSigningKey(settings.DATA_DIR),
            callers: createCallerLoader(db),
            counters: createCounters(redis),
            codeSenders: createCodeSenders(settings)
        };
        await startBackgroundWork(context);
        if (isNew && !settings.DATABASE_URL && settings.SAMPLE_DATA) await addSampleMarket(context);
        const listener = await listen(context, credentials);
        closers.push(listener.close);
        return { url: listener.url, context, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
