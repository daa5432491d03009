import { MemoryStore, type ClientRateLimitInfo, type Options } from 'express-rate-limit';
import { RedisStore } from 'rate-limit-redis';
import type { Redis } from './redis.gateway';

/** Adds one to a key's count in the current window. */
export type Counter = (key: string) => Promise<ClientRateLimitInfo>;

/** This server always keeps its own count too, so that Redis going away, or coming back empty, resets nobody's. */
export function createCounter(name: string, windowMs: number, redis?: Redis): Counter {
    const local = new MemoryStore();
    local.init({ windowMs } as Options);
    if (!redis) return (key) => local.increment(key);

    const shared = new RedisStore({
        prefix: `limit:${name}:`,
        sendCommand: (...words) => redis.commands.sendCommand(words)
    });
    // The store loads its scripts again when it finds them missing.
    shared.init({ windowMs } as Options).catch(() => undefined);
    return async (key) => {
        const [here, everywhere] = await Promise.all([
            local.increment(key),
            redis.attempt(() => shared.increment(key))
        ]);
        return everywhere && everywhere.totalHits >= here.totalHits ? everywhere : here;
    };
}
