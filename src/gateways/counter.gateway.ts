import { MemoryStore, type ClientRateLimitInfo, type Options } from 'express-rate-limit';

/** Adds one to a key's count in the current window. */
export type Counter = (key: string) => Promise<ClientRateLimitInfo>;

export function createCounter(windowMs: number): Counter {
    const local = new MemoryStore();
    local.init({ windowMs } as Options);
    return (key) => local.increment(key);
}
