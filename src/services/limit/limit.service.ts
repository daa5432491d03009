import type { Context } from '../context';
import { Refusal } from '../refusal';
import { allowances, type AllowanceKind } from './allowances';

/** Counts one use by `key`, a user's id or an address, and refuses with a 429 once the allowance is spent. */
export async function spendAllowance(context: Context, kind: AllowanceKind, key: string): Promise<void> {
    const { totalHits, resetTime } = await context.counters[kind](key);
    if (totalHits <= Math.ceil(allowances[kind].most * context.settings.RATE_LIMIT_FACTOR)) return;
    const retryAfterSeconds = Math.max(1, Math.ceil((Number(resetTime) - Date.now()) / 1000));
    throw new Refusal('rate_limited', { retryAfterSeconds });
}
