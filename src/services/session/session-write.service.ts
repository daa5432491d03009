import { randomUUID } from 'node:crypto';
import type { Tokens } from '@contract/records/account';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { issueAccessToken, SESSION_SECONDS } from './access-token';
import { firstRefreshToken, hashOfRefreshToken, readRefreshToken } from './refresh-token';
import { closeSessionSockets } from './session-notice.service';

const EXPIRY = `now() + interval '${SESSION_SECONDS} seconds'`;

const insertSession = statement<[id: string, userId: string, refreshHash: Buffer], never>(
    `insert into sessions (id, user_id, refresh_hash, expires_at) values ($1, $2, $3, ${EXPIRY})`
);

const rotateRefreshToken = statement<[id: string, usedHash: Buffer, successorHash: Buffer], { id: string }>(`
    update sessions set previous_refresh_hash = $2, refresh_hash = $3, expires_at = ${EXPIRY}
    where id = $1 and $2 in (refresh_hash, previous_refresh_hash) and expires_at > now()
    returning id`);

export const deleteExpiredSessions = statement<[], never>('delete from sessions where expires_at < now()');

export interface NewSession {
    sessionId: string;
    refreshToken: string;
}

export async function openSession({ signingKey }: Context, db: Queries, userId: string): Promise<NewSession> {
    const sessionId = randomUUID();
    const refreshToken = firstRefreshToken(signingKey, sessionId);
    await insertSession(db, sessionId, userId, hashOfRefreshToken(refreshToken));
    return { sessionId, refreshToken };
}

export async function endSession(context: Context, sessionId: string): Promise<void> {
    await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await closeSessionSockets(context, sessionId);
}

export function tokensFor({ signingKey }: Context, { sessionId, refreshToken }: NewSession): Required<Tokens> {
    return { accessToken: issueAccessToken(signingKey, sessionId, 'bearer'), refreshToken };
}

/** A token works until its successor is first used. After that, only a copy can present it, so the session ends. */
export async function renewSession(context: Context, refreshToken: string): Promise<Required<Tokens>> {
    const issued = readRefreshToken(context.signingKey, refreshToken);
    if (!issued) throw new Refusal('signed_out');
    const { sessionId, successor } = issued;
    const [renewed] = await rotateRefreshToken(
        context.db,
        sessionId,
        hashOfRefreshToken(refreshToken),
        hashOfRefreshToken(successor)
    );
    if (renewed) return tokensFor(context, { sessionId, refreshToken: successor });
    await endSession(context, sessionId);
    throw new Refusal('signed_out');
}

const lockPushToken = statement<[token: string | null], never>('select pg_advisory_xact_lock(hashtext($1))');

/** A phone has one push token, so it leaves whoever was signed in there before. */
export async function savePushToken(db: Queries, sessionId: string, pushToken: string | null): Promise<void> {
    await db.transaction().execute(async (tx) => {
        await lockPushToken(tx, pushToken);
        await tx.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
        await tx.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
    });
}
