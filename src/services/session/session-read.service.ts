import DataLoader from 'dataloader';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import type { Context } from '../context';
import { sessionIdOf, type TokenUse } from './access-token';
import type { Caller } from './caller';

export type CallerLoader = DataLoader<string, Caller | null>;

// Inside a subquery the array's length is hidden from the planner, which then keeps one plan.
const selectCallers = statement<[sessionIds: readonly string[]], Caller>(`
    select s.id as session_id, s.user_id, u.language, m.status as shop_status
    from sessions s
    join users u on u.id = s.user_id
    left join merchants m on m.user_id = s.user_id
    where s.id = any ((select $1::uuid[])::uuid[]) and s.expires_at > now()`);

/** Calls that arrive together share one query. Nothing is cached, so a sign-out or suspension holds at once. */
export function createCallerLoader(db: Queries): CallerLoader {
    const loadCallers = async (sessionIds: readonly string[]): Promise<(Caller | null)[]> => {
        const callers = new Map((await selectCallers(db, sessionIds)).map((caller) => [caller.sessionId, caller]));
        return sessionIds.map((sessionId) => callers.get(sessionId) ?? null);
    };
    return new DataLoader(loadCallers, { cache: false, batchScheduleFn: setImmediate });
}

export async function callerOfToken(context: Context, token: string, use: TokenUse): Promise<Caller | null> {
    const sessionId = sessionIdOf(context.signingKey, token, use);
    return sessionId ? context.callers.load(sessionId) : null;
}
