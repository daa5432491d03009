import { once } from 'node:events';
import jwt from 'jsonwebtoken';
import { clientOf } from '../support/client';
import { codeAfter, newPhone, signIn } from '../support/market';
import { startServer } from '../support/server';
import { skipResendWait } from '../support/sign-in';

let server, visitor;
beforeAll(async () => {
    server = await startServer();
    visitor = clientOf(server);
});
afterAll(() => server.stop());

const renew = (refreshToken) => visitor.post('/auth/token', { refreshToken });
const statusWith = async (accessToken) => (await clientOf(server, accessToken).get('/me')).status;
const whenClosed = async (user) => ({ closed: once((await user.connect()).socket, 'disconnect') });

describe('a refresh token', () => {
    test('gives a 15-minute access token and a new refresh token, and neither is stored', async () => {
        const user = await signIn(server);
        const { accessToken, refreshToken } = (await renew(user.refreshToken)).body;
        const { exp, iat } = jwt.decode(accessToken, { json: true });
        expect([exp - iat, await statusWith(accessToken)]).toEqual([900, 200]);
        expect(refreshToken).not.toBe(user.refreshToken);
        const [{ stored }] = await server.sql(
            `select s::text || encode(refresh_hash || previous_refresh_hash, 'escape') as stored from sessions s where user_id = $1`,
            [user.id]
        );
        for (const token of [refreshToken, user.refreshToken]) expect(stored).not.toContain(token.split('.')[1]);
    });

    test('still works after its reply was lost, and for calls that race', async () => {
        const user = await signIn(server);
        await renew(user.refreshToken);
        const replies = await Promise.all(Array.from({ length: 4 }, () => renew(user.refreshToken)));
        expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
        for (const { body } of replies) expect((await renew(body.refreshToken)).status).toBe(200);
    });

    test.each([2, 6])(
        'reused %i renewals later ends its family and their sockets, but no other sign-in',
        async (renewals) => {
            const user = await signIn(server);
            await skipResendWait(server);
            const otherPhone = await signIn(server, user.identifier);
            const { closed } = await whenClosed(user);
            let newest = user;
            for (let count = 0; count < renewals; count++) newest = (await renew(newest.refreshToken)).body;

            expect((await renew(user.refreshToken)).status).toBe(401);
            await closed;
            expect([(await renew(newest.refreshToken)).status, await statusWith(newest.accessToken)]).toEqual([
                401, 401
            ]);
            expect(await statusWith(otherPhone.token)).toBe(200);
        }
    );

    test('that we never issued is refused and ends nothing', async () => {
        const user = await signIn(server);
        const [sessionId, , seal] = user.refreshToken.split('.');
        for (const token of [`${sessionId}.${'A'.repeat(43)}.${seal}`, user.token, '', 'كود\u0000'])
            expect((await renew(token)).status).toBe(401);
        expect([await statusWith(user.refreshToken), (await renew(user.refreshToken)).status]).toEqual([401, 200]);
    });

    test('expires after 60 days unused, counted from its last use', async () => {
        const user = await signIn(server);
        const wait = (days) =>
            server.sql(`update sessions set expires_at = expires_at - $1 * interval '1 day' where user_id = $2`, [
                days,
                user.id
            ]);
        for (const [days, status] of [
            [59, 200],
            [59, 200],
            [61, 401]
        ]) {
            await wait(days);
            expect([await statusWith(user.token), (await renew(user.refreshToken)).status]).toEqual([status, status]);
        }
    });
});

test.each([
    ['signing out', (user) => user.post('/auth/sign-out')],
    ['asking for deletion', (user) => user.post('/deletion-requests')],
    ['deleting the session in the console', (user) => server.sql('delete from sessions where user_id = $1', [user.id])]
])('%s ends HTTP access, renewal and sockets', async (_, end) => {
    const user = await signIn(server);
    const { closed } = await whenClosed(user);
    await end(user);
    expect([await statusWith(user.token), (await renew(user.refreshToken)).status]).toEqual([401, 401]);
    expect(await closed).toContain('io server disconnect');
    await expect(user.connect()).rejects.toThrow('signed_out');
});

test("another server's token is worth nothing here, since each makes its own key", async () => {
    const other = await startServer();
    const user = await signIn(other);
    const [session] = await other.sql('select id from sessions');
    await other.stop();
    await server.sql('insert into sessions (id, user_id) values ($1, $2)', [session.id, (await signIn(server)).id]);
    expect(await statusWith(user.token)).toBe(401);
});

test('a bad token is a visitor where anyone may call', async () => {
    expect((await clientOf(server, 'stale').get('/brands')).status).toBe(200);
});

describe("the web app's cookie", () => {
    async function signInWithCookie() {
        const identifier = newPhone();
        const code = await codeAfter(server, identifier, () => visitor.post('/auth/otp/request', { identifier }));
        const { body, headers } = await visitor.post('/auth/otp/verify', { identifier, code, useCookie: true });
        return { body, setCookie: headers.get('set-cookie'), cookie: headers.get('set-cookie').split(';')[0] };
    }

    test('alone holds the refresh token, and rotates', async () => {
        const { body, setCookie, cookie } = await signInWithCookie();
        expect(setCookie).toMatch(/^__Host-.*; HttpOnly; Secure; SameSite=Strict$/);
        const renewed = await visitor.post('/auth/token', undefined, { cookie, origin: server.url });
        expect([body.refreshToken, Object.keys(renewed.body)]).toEqual([undefined, ['accessToken']]);
        expect(renewed.headers.get('set-cookie').split(';')[0]).not.toBe(cookie);
        expect(await statusWith(renewed.body.accessToken)).toBe(200);
    });

    test('opens no other route, serves no other site, and is cleared by signing out', async () => {
        const { body, cookie } = await signInWithCookie();
        expect((await visitor.get('/me', { cookie })).status).toBe(401);
        expect((await visitor.post('/auth/token', {}, { cookie, origin: 'https://other.example' })).status).toBe(403);
        const { headers } = await clientOf(server, body.accessToken).post('/auth/sign-out', undefined, { cookie });
        expect(headers.get('set-cookie')).toMatch(/^__Host-app-refresh=; .*1970/);
        expect((await visitor.post('/auth/token', {}, { cookie })).status).toBe(401);
    });
});
