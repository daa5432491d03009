import { randomInt } from 'node:crypto';
import { limits } from '@contract/limits';
import type { Queries } from '../../config/database';
import { keyedHash } from '../../config/secrets';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { Refusal } from '../refusal';

export const CODE_MINUTES = 10;
const MOST_TRIES = 5;
const MOST_A_DAY = 10;

const DAY_OVER = `c.day_started_at <= now() - interval '1 day'`;
const NEXT_SEND = `greatest(c.sent_at + interval '${limits.code.resendSeconds} seconds',
    case when c.sent_today >= ${MOST_A_DAY} then c.day_started_at + interval '1 day' end)`;

type Hashes = [destination: Buffer, code: Buffer];

// Each of these is one statement, so that calls which race cannot exceed a limit.
const storeCode = statement<Hashes, unknown>(`
    insert into sign_in_codes as c (destination_hash, code_hash) values ($1, $2)
    on conflict (destination_hash) do update
    set code_hash = $2, tries = 0, sent_at = now(),
        day_started_at = case when ${DAY_OVER} then now() else c.day_started_at end,
        sent_today = case when ${DAY_OVER} then 1 else c.sent_today + 1 end
    where ${NEXT_SEND} <= now()
    returning true`);

const selectWait = statement<[destination: Buffer], { seconds: number }>(`
    select greatest(1, ceil(extract(epoch from ${NEXT_SEND} - now())))::int as seconds
    from sign_in_codes c where destination_hash = $1`);

const cancelCode = statement<Hashes, never>(`
    update sign_in_codes
    set code_hash = null, sent_today = sent_today - 1, sent_at = sent_at - interval '${limits.code.resendSeconds} seconds'
    where destination_hash = $1 and code_hash = $2 and tries = 0`);

const tryCode = statement<Hashes, { matched: boolean }>(`
    update sign_in_codes set tries = tries + 1, code_hash = nullif(code_hash, $2)
    where destination_hash = $1 and code_hash is not null and tries < ${MOST_TRIES}
        and sent_at > now() - interval '${CODE_MINUTES} minutes'
    returning code_hash is null as matched`);

export const deleteOldCodes = statement<[], never>(
    `delete from sign_in_codes where sent_at < now() - interval '1 day'`
);

function hashesOf({ signingKey }: Context, identifier: string, code: string): Hashes {
    return [keyedHash(signingKey, 'destination', identifier), keyedHash(signingKey, 'code', `${identifier} ${code}`)];
}

/** Replaces the destination's earlier code. */
export async function issueCode(context: Context, identifier: string): Promise<string> {
    const { digits } = limits.code;
    const code = String(randomInt(10 ** digits)).padStart(digits, '0');
    const hashes = hashesOf(context, identifier, code);
    if ((await storeCode(context.db, ...hashes)).length > 0) return code;
    const [wait] = await selectWait(context.db, hashes[0]);
    throw new Refusal('rate_limited', { retryAfterSeconds: wait?.seconds });
}

/** A code that could not be sent costs its owner no wait, unless someone has already guessed at it. */
export async function withdrawCode(context: Context, identifier: string, code: string): Promise<void> {
    await cancelCode(context.db, ...hashesOf(context, identifier, code));
}

/** Uses the code up if it is right, and one try if it is not. */
export async function redeemCode(context: Context, db: Queries, identifier: string, code: string): Promise<boolean> {
    const [tried] = await tryCode(db, ...hashesOf(context, identifier, code));
    return tried?.matched ?? false;
}
