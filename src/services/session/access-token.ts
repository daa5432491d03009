import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';

export const SESSION_SECONDS = 60 * 24 * 60 * 60;

/** A bearer is renewed by its app. The website's cookie lasts the session, since pages work without scripts. */
const lifetimeSeconds = { bearer: 15 * 60, site: SESSION_SECONDS };
export type TokenUse = keyof typeof lifetimeSeconds;

interface Claims {
    sid: string;
    aud: TokenUse;
    exp: number;
}

// A token comes back many times, and checking its signature is among the dearest steps of a call.
const MOST_REMEMBERED = 20_000;
const verified = new Map<string, Claims>();

export function issueAccessToken(key: KeyObject, sessionId: string, use: TokenUse): string {
    return jwt.sign({ sid: sessionId }, key, { algorithm: 'HS256', audience: use, expiresIn: lifetimeSeconds[use] });
}

function verifyAndRemember(key: KeyObject, token: string): Claims | undefined {
    try {
        const claims = jwt.verify(token, key, { algorithms: ['HS256'] }) as Claims;
        if (verified.size >= MOST_REMEMBERED) verified.clear();
        verified.set(token, claims);
        return claims;
    } catch {
        return undefined;
    }
}

/** Says only which session a token was issued for. Whether that session still stands is the database's word. */
export function sessionIdOf(key: KeyObject, token: string, use: TokenUse): string | null {
    const claims = verified.get(token) ?? verifyAndRemember(key, token);
    return claims?.aud === use && claims.exp * 1000 > Date.now() ? claims.sid : null;
}
