import { DAY, HOUR, MINUTE } from '@contract/durations';
import { createCounter, type Counter } from '../../gateways/counter.gateway';
import type { Redis } from '../../gateways/redis.gateway';

export const allowances = {
    // For a user.
    reads: { most: 1200, windowMs: MINUTE },
    writes: { most: 600, windowMs: HOUR },
    messages: { most: 120, windowMs: MINUTE },
    partRequests: { most: 100, windowMs: DAY },
    // For an address. These are wide, since a carrier puts many users behind one.
    visits: { most: 3000, windowMs: MINUTE },
    codes: { most: 200, windowMs: HOUR }
} as const;

export type AllowanceKind = keyof typeof allowances;
export type Counters = Record<AllowanceKind, Counter>;

export function createCounters(redis?: Redis): Counters {
    const counters = Object.entries(allowances).map(([kind, { windowMs }]) => [
        kind,
        createCounter(kind, windowMs, redis)
    ]);
    return Object.fromEntries(counters) as Counters;
}
