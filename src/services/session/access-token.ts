import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';

const LIFETIME_SECONDS = 15 * 60;

export function issueAccessToken(key: KeyObject, sessionId: string): string {
    return jwt.sign({ sid: sessionId }, key, { algorithm: 'HS256', expiresIn: LIFETIME_SECONDS });
}

export function sessionIdOf(key: KeyObject, token: string): string | null {
    try {
        return (jwt.verify(token, key, { algorithms: ['HS256'] }) as { sid: string }).sid;
    } catch {
        return null;
    }
}
