import { createHash, randomBytes, timingSafeEqual, type KeyObject } from 'node:crypto';
import { keyedHash } from '../../config/secrets';

// Session id, secret, seal. The seal shows that we issued a token long after its hash has left the database.
const SHAPE = /^([0-9a-f-]{36})\.([\w-]{43})\.[\w-]{43}$/;

function sealed(key: KeyObject, sessionId: string, secret: string): string {
    const content = `${sessionId}.${secret}`;
    return `${content}.${keyedHash(key, 'refresh seal', content).toString('base64url')}`;
}

export function firstRefreshToken(key: KeyObject, sessionId: string): string {
    return sealed(key, sessionId, randomBytes(32).toString('base64url'));
}

/**
 * Null for a token that we never issued. A token always has the same successor, so a repeat after a lost reply,
 * or from a second tab, gets what the first call got.
 */
export function readRefreshToken(key: KeyObject, token: string): { sessionId: string; successor: string } | null {
    const [, sessionId, secret] = SHAPE.exec(token) ?? [];
    if (!sessionId || !secret) return null;
    if (!timingSafeEqual(Buffer.from(token), Buffer.from(sealed(key, sessionId, secret)))) return null;
    return { sessionId, successor: sealed(key, sessionId, keyedHash(key, 'successor', token).toString('base64url')) };
}

export function hashOfRefreshToken(token: string): Buffer {
    return createHash('sha256').update(token).digest();
}
