import { createSecretKey, randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { issueAccessToken, sessionIdOf } from '../access-token';

const newKey = () => createSecretKey(randomBytes(32));
const key = newKey();
afterEach(() => jest.useRealTimers());

test('a bearer ends after 15 minutes, though it was remembered', () => {
    jest.useFakeTimers();
    const token = issueAccessToken(key, 'session', 'bearer');
    jest.advanceTimersByTime(15 * 60_000 - 1000);
    expect(sessionIdOf(key, token, 'bearer')).toBe('session');
    jest.advanceTimersByTime(1000);
    expect(sessionIdOf(key, token, 'bearer')).toBeNull();
});

test("the website's cookie lasts for weeks, and is no bearer", () => {
    jest.useFakeTimers();
    const token = issueAccessToken(key, 'session', 'site');
    jest.advanceTimersByTime(8 * 7 * 86_400_000);
    expect([sessionIdOf(key, token, 'site'), sessionIdOf(key, token, 'bearer')]).toEqual(['session', null]);
});

test('a token signed with another key, or with none, names no session', () => {
    const unsigned = jwt.sign({ sid: 'session', aud: 'bearer' }, '', { algorithm: 'none', expiresIn: 60 });
    for (const token of [issueAccessToken(newKey(), 'session', 'bearer'), unsigned, '', 'a.b.c'])
        expect(sessionIdOf(key, token, 'bearer')).toBeNull();
});
