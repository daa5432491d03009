import { once } from 'node:events';
import type { RedisClientType } from '@redis/client';
import type { Log } from '../config/log';

/** Redis holds nothing that must last, so its absence fails no call: each user of it has a way to do without. */
export interface Redis {
    commands: RedisClientType;
    subscriptions: RedisClientType;
    /** Undefined when Redis is away or does not answer in time. */
    attempt: <Value>(work: () => Promise<Value>) => Promise<Value | undefined>;
    close: () => Promise<void>;
}

const ANSWER_MS = 1000;
const REST_AFTER_FAILURE_MS = 3000;
const FIRST_CONNECTION_MS = 3000;

async function clientFor(url: string): Promise<RedisClientType> {
    // Loaded here so that a lone server does not hold it in memory.
    const { createClient } = await import('@redis/client');
    const { protocol, pathname } = new URL(url);
    // With the pings, a silent socket means a dead link, which TCP alone would take minutes to notice.
    const socket = { socketTimeout: 10_000, reconnectStrategy: () => 500 };
    const place =
        protocol === 'unix:' ? { socket: { ...socket, path: pathname, tls: false as const } } : { url, socket };
    return createClient({ ...place, pingInterval: 3000 });
}

/** Resolves even if Redis is away, and keeps trying. */
export async function connectRedis(url: string, log: Log): Promise<Redis> {
    const clients = await Promise.all([clientFor(url), clientFor(url)]);
    const [commands, subscriptions] = clients;
    const isConnected = (): boolean => commands.isReady && subscriptions.isReady;
    let restingUntil = 0;
    let reportedAway = false;

    const reportAway = (err: unknown): void => {
        if (!reportedAway) log.warn({ err }, 'Redis away: limits and socket events hold within this server only');
        reportedAway = true;
    };
    const reportBack = (): void => {
        if (!reportedAway || !isConnected()) return;
        log.info('Redis back');
        reportedAway = false;
        restingUntil = 0;
    };
    for (const client of clients) client.on('error', reportAway).on('ready', reportBack).connect().catch(reportAway);
    const signal = AbortSignal.timeout(FIRST_CONNECTION_MS);
    await Promise.allSettled(clients.map((client) => once(client, 'ready', { signal })));

    return {
        commands,
        subscriptions,
        attempt: async (work) => {
            if (!isConnected() || Date.now() < restingUntil) return undefined;
            let timer: NodeJS.Timeout | undefined;
            const late = new Promise<never>((_, reject) => {
                timer = setTimeout(() => reject(new Error('No answer in time')), ANSWER_MS);
            });
            try {
                const value = await Promise.race([work(), late]);
                reportBack();
                return value;
            } catch (error) {
                restingUntil = Date.now() + REST_AFTER_FAILURE_MS;
                reportAway(error);
                return undefined;
            } finally {
                clearTimeout(timer);
            }
        },
        close: () => Promise.resolve(clients.forEach((client) => client.destroy()))
    };
}
