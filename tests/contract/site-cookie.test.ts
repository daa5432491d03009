import { io } from 'socket.io-client';
import { clientOf } from '../support/client';
import { codeAfter, newPhone, signIn } from '../support/market';
import { startServer } from '../support/server';
import { siteCookieOf } from '../support/site-cookie';

let server, visitor, user, cookie;
beforeAll(async () => {
    server = await startServer();
    visitor = clientOf(server);
    user = await signIn(server);
    cookie = await siteCookieOf(server, user);
});
afterAll(() => server.stop());

function opensSocket(extraHeaders, auth = undefined) {
    const socket = io(server.url, {
        transports: ['websocket'],
        ca: server.ca,
        extraHeaders,
        auth,
        reconnection: false,
        forceNew: true
    });
    return new Promise((resolve) =>
        socket.on('connect', () => resolve(true)).on('connect_error', () => resolve(false))
    ).finally(() => socket.close());
}

const otherOrigins = ['https://other.example', 'null', 'https://localhost:1', 'http://localhost'];

test("the website's sign-in sets a cookie that no script reads, and signing out makes it worthless", async () => {
    const post = (path, fields, headers = {}) =>
        visitor.post(path, String(new URLSearchParams(fields)), {
            'content-type': 'application/x-www-form-urlencoded',
            ...headers
        });
    const identifier = newPhone();
    const code = await codeAfter(server, identifier, () => post('/my/sign-in', { identifier }));
    const { headers } = await post('/my/sign-in/code', { identifier, code });
    expect(headers.get('set-cookie')).toMatch(/^__Host-site=.*; Max-Age=5184000; .*; HttpOnly; Secure; SameSite=Lax$/);
    expect(headers.get('location')).not.toMatch(new RegExp(`${code}|${identifier.slice(3)}`));

    const signedIn = { cookie: headers.get('set-cookie').split(';')[0] };
    expect((await visitor.get('/me', signedIn)).body.user.phone).toBe(identifier);
    await post('/my/sign-out', {}, signedIn);
    expect((await visitor.get('/me', signedIn)).status).toBe(401);
});

test("the website's cookie names its user, unless a bearer names another or nobody", async () => {
    const other = await signIn(server);
    expect((await visitor.get('/me', { cookie })).body.user.id).toBe(user.id);
    expect((await other.get('/me', { cookie })).body.user.id).toBe(other.id);
    expect((await clientOf(server, 'stale').get('/me', { cookie })).status).toBe(401);
});

test('a write is taken from our own pages', async () => {
    const headers = { cookie, origin: server.url, 'sec-fetch-site': 'same-origin' };
    expect((await visitor.send('PATCH', '/me', { name: 'Sample' }, headers)).status).toBe(200);
});

test.each([
    ...otherOrigins.map((origin) => ({ origin })),
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' }
])('a write with %j is refused, also one that would sign in', async (from) => {
    for (const path of ['/deletion-requests', '/media', '/my/sign-in/code', '/data-deletion'])
        expect((await visitor.post(path, undefined, { cookie, ...from })).status).toBe(403);
    expect((await user.get('/me')).status).toBe(200);
});

test('a link from another site may still open a page', async () => {
    expect((await visitor.get('/brands', { cookie, 'sec-fetch-site': 'cross-site' })).status).toBe(200);
});

test("a socket opens by the cookie from our own pages, and by a token from React Native's origin", async () => {
    expect(await opensSocket({ cookie, origin: server.url })).toBe(true);
    expect(await opensSocket({ origin: server.url }, { token: user.token })).toBe(true);
});

test("a socket opens neither from another site, nor by the cookie when the app's token is bad", async () => {
    for (const origin of otherOrigins) expect(await opensSocket({ cookie, origin })).toBe(false);
    for (const token of ['', null, 'stale', { nested: true }])
        expect(await opensSocket({ cookie, origin: server.url }, { token })).toBe(false);
});
