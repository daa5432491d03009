import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { openTls, portOf } from '../support/certificates';
import { clientOf, succeeded } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { exchange, noisyPhoto, requestText } from '../support/raw-http';
import { startServer } from '../support/server';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

/** The same server, reached through a TCP relay that keeps every byte. */
async function throughRecorder() {
    const chunks = [];
    const relay = createServer((client) => {
        const upstream = connect(portOf(server), '127.0.0.1');
        for (const [from, to] of [
            [client, upstream],
            [upstream, client]
        ])
            from.on('data', (bytes) => chunks.push(bytes))
                .on('error', () => to.destroy())
                .pipe(to);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    server.beforeStop(() => void relay.close());
    return { ...server, url: `https://localhost:${relay.address().port}`, recording: () => Buffer.concat(chunks) };
}

test('a recording of sign-in, pricing, a photo and chat holds none of what was said', async () => {
    const recorded = await throughRecorder();
    const [merchant, customer] = [
        await newMerchant(recorded, { lat: 30.123456, lng: 31.654321 }),
        await signIn(recorded)
    ];
    const [sender, reader] = [await merchant.connect(), await customer.connect()];
    const photo = await noisyPhoto(400);
    const { url } = await succeeded(merchant.upload(photo));
    const request = await postRequest(customer, { vin: 'NZE121-3012345' });
    const { conversationId } = await postOffer(merchant, request, { price: 9876543, photoUrls: [url] });
    const body = 'المراية فيها سخان Is the mirror heated?';
    await sender.socket.emitWithAck('message:send', { conversationId, clientId: 'one', kind: 'text', body });
    await reader.waitFor('message:new', (message) => message.body === body);
    const served = (await customer.get(url)).bytes;

    const recording = recorded.recording();
    const said = [
        ...[merchant, customer].flatMap((user) => [user.identifier.slice(3), user.token, user.refreshToken]),
        ...body.split(' Is '),
        ...['30.123456', 'NZE121-3012345', '9876543', 'HTTP/1.1', url],
        ...[photo, served].map((bytes) => bytes.subarray(2000, 2032))
    ];
    expect(said.filter((secret) => recording.includes(secret))).toEqual([]);
    // The photo passed both ways, and the one thing that TLS leaves readable is found.
    expect(recording.length).toBeGreaterThan(photo.length + served.length);
    expect(recording.includes('localhost')).toBe(true);
});

describe('headers', () => {
    const policyOf = async (path) => {
        const policy = (await clientOf(server).get(path)).headers.get('content-security-policy');
        return Object.fromEntries(policy.split(';').map((directive) => directive.split(/ (.*)/)));
    };

    test.each(['/', '/health', '/app/', '/no/such/page'])(
        'of %s allow no inline or foreign script, and no framing',
        async (path) => {
            expect(await policyOf(path)).toMatchObject({
                'default-src': "'none'",
                'script-src': "'self'",
                'frame-ancestors': "'none'",
                'base-uri': "'none'"
            });
        }
    );

    test('allow inline style only in the web app', async () => {
        const styles = await Promise.all(
            ['/', '/apple', '/app/'].map(async (path) => (await policyOf(path))['style-src'])
        );
        expect(styles).toEqual(["'self'", "'self'", "'self' 'unsafe-inline'"]);
    });

    test.each([
        ['parts.example', 'max-age=63072000; includeSubDomains'],
        ['localhost.example:8443', 'max-age=63072000; includeSubDomains'],
        ['localhost:8443', undefined],
        ['127.0.0.1:8443', undefined]
    ])('for the name %s carry the HSTS %s', async (Host, expected) => {
        const reply = await exchange(await openTls(server), requestText('GET /health', { Host }));
        expect(/^strict-transport-security: (.*)/im.exec(reply)?.[1]).toBe(expected);
    });

    test('keep personal replies out of caches, and tokens out of compression', async () => {
        const merchant = await newMerchant(server);
        const renewal = merchant.post(
            '/auth/token',
            { refreshToken: merchant.refreshToken },
            { 'accept-encoding': 'gzip' }
        );
        const replies = await Promise.all([
            renewal,
            ...['/me', '/requests', '/offers/mine', '/conversations', '/my'].map((path) => merchant.get(path))
        ]);
        for (const { headers } of replies) expect(headers.get('cache-control')).toContain('no-store');
        expect(replies[0].headers.get('content-encoding')).toBeNull();
    });
});
