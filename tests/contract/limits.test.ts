import { once } from 'node:events';
import { connect } from 'node:net';
import { Agent, FormData } from 'undici';
import { openTls, portOf } from '../support/certificates';
import { clientOf } from '../support/client';
import { newPhone, signIn } from '../support/market';
import { exchange, requestText } from '../support/raw-http';
import { startServer } from '../support/server';

let server;
let addressesUsed = 1;
beforeAll(async () => (server = await startServer({ RATE_LIMIT_FACTOR: '0.05' })));
afterAll(() => server.stop());

/** The same server, reached from a loopback address of its own. */
function fromNewAddress() {
    const agent = new Agent({ localAddress: `127.0.0.${++addressesUsed}`, connect: { ca: server.ca } });
    server.beforeStop(() => agent.destroy());
    return { ...server, url: server.url.replace('localhost', '127.0.0.1'), agent };
}

async function successesOf(call) {
    for (let count = 0; ; count++) {
        const { status, headers, body } = await call(count);
        if (status < 300) continue;
        expect([status, body.error.code, headers.get('retry-after') > 0]).toEqual([429, 'rate_limited', true]);
        return count;
    }
}

describe('at a twentieth of the limits', () => {
    test('a user has 60 reads, and others keep theirs', async () => {
        const place = fromNewAddress();
        const [user, neighbour] = [await signIn(place), await signIn(place)];
        expect(await successesOf(() => user.get('/me'))).toBe(60);
        expect((await neighbour.get('/me')).status).toBe(200);
        expect((await user.get('/media/00000000-0000-4000-8000-000000000000')).status).not.toBe(429);
    });

    test('a user has 30 writes and, apart from them, 5 part requests, and can still sign out', async () => {
        const user = await signIn(fromNewAddress());
        const part = { brandId: 'kia', model: 'Rio', year: 2015, city: 'giza' };
        expect(await successesOf((count) => user.post('/requests', { ...part, partName: `Door ${count}` }))).toBe(5);
        expect(await successesOf(() => user.patch('/me', { name: 'Sample' }))).toBe(30);
        expect((await user.post('/auth/sign-out')).status).toBe(200);
    });

    test('a website form sent past the limit comes back with its text', async () => {
        const user = await signIn(fromNewAddress());
        await successesOf(() => user.patch('/me', { name: 'Sample' }));
        const form = new FormData();
        form.set('partName', 'Left door');
        form.set('photos', new Blob(['photo']), 'photo.jpg');
        const { status, body } = await user.post('/my/requests/new', form);
        expect([status, body]).toEqual([429, expect.stringContaining('name="partName" value="Left door"')]);
    });

    test('an address has 150 reads, whatever it claims to be forwarded for', async () => {
        const visitor = clientOf(fromNewAddress());
        expect(await successesOf((count) => visitor.get('/health', { 'x-forwarded-for': `192.0.2.${count}` }))).toBe(
            150
        );
        expect((await clientOf(fromNewAddress()).get('/health')).status).toBe(200);
    });

    test('an address has 10 codes', async () => {
        const visitor = clientOf(fromNewAddress());
        expect(await successesOf(() => visitor.post('/auth/otp/request', { identifier: newPhone() }))).toBe(10);
    });
});

describe('a call that is too large', () => {
    const json = { 'Content-Type': 'application/json' };

    test('in JSON is refused just past 64 KB, before its body is sent', async () => {
        const padded = (bytes) => JSON.stringify({ refreshToken: 'none' }).padEnd(bytes);
        const post = (bytes) =>
            clientOf(server).post('/auth/token', padded(bytes), { 'content-type': 'application/json' });
        expect([(await post(65_536)).status, (await post(65_537)).status]).toEqual([401, 413]);
        const announced = requestText('POST /auth/token', { ...json, 'Content-Length': 1e6 });
        expect(await exchange(await openTls(server), announced)).toMatch(/^HTTP\/1.1 413/);
    });

    test('for any route is refused, and its connection closed', async () => {
        const announced = requestText('POST /media', { Connection: 'keep-alive', 'Content-Length': 1e9 });
        expect(await exchange(await openTls(server), announced)).toMatch(/^HTTP\/1.1 413[^]*Connection: close/);
    });

    test('without a stated length is cut off', async () => {
        const socket = await openTls(server);
        socket.resume().write(requestText('POST /auth/token', { ...json, 'Transfer-Encoding': 'chunked' }));
        const megabyte = Buffer.from(`100000\r\n${' '.repeat(0x100000)}\r\n`);
        let sent = 0;
        while (!socket.destroyed && sent++ < 500) await new Promise((resolve) => socket.write(megabyte, resolve));
        expect(sent).toBeLessThan(500);
    });

    test('on a socket closes it', async () => {
        const { socket } = await (await signIn(fromNewAddress())).connect();
        socket.emit('message:send', { body: 'x'.repeat(65_537) });
        expect((await once(socket, 'disconnect'))[0]).toMatch(/^transport/);
    });
});

test('a call that stalls in its handshake, its headers or its body is cut off, while a socket idles on', async () => {
    const { socket } = await (await signIn(fromNewAddress())).connect();
    const body = requestText('POST /auth/token', { 'Content-Type': 'application/json', 'Content-Length': 50 });
    const [inHandshake, inHeaders, inBody] = await Promise.all([
        exchange(connect(portOf(server), '127.0.0.1'), ''),
        exchange(await openTls(server), 'GET /health HTTP/1.1\r\nHost: local'),
        exchange(await openTls(server), `${body}{"refresh`)
    ]);
    expect([inHandshake, inHeaders.slice(0, 12), inBody, socket.connected]).toEqual(['', 'HTTP/1.1 408', '', true]);
});
