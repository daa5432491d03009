import { connect } from 'node:net';
import { join } from 'node:path';
import { rmSync } from 'node:fs';
import { Agent } from 'undici';
import { certificateMaker, scanTls } from '../support/certificates';
import { clientOf, succeeded } from '../support/client';
import { refusalToStart, signInByRelay, startBehindProxy } from '../support/deployment';
import { newPhone } from '../support/market';
import { describeWith } from '../support/needs';
import { startNginx } from '../support/nginx';
import { startPostgres } from '../support/postgres';
import { exchange, noisyPhoto, requestText } from '../support/raw-http';
import { startRelay } from '../support/relay';
import { temporaryFolder } from '../support/server';
import { freePort } from '../support/wait';

/** Follows the site's own comment for a server on another host. */
const speakingTls =
    ({ TLS_CERT }) =>
    (site) =>
        site
            .replace('proxy_pass http://spare_parts;', '')
            .replace(/# (proxy_(?:pass|ssl))/g, '$1')
            .replace('/etc/ssl/certs/ca-certificates.crt', TLS_CERT);

describeWith(
    'nginx',
    'openssl',
    'initdb',
    'sslscan'
)('a deployment', () => {
    const certificates = certificateMaker();
    const socketFolder = temporaryFolder();
    let certificate, relay, postgres, required;
    beforeAll(async () => {
        certificate = certificates.make();
        [relay, postgres] = await Promise.all([startRelay(), startPostgres()]);
        required = { ...relay.smsSettings, DATABASE_URL: postgres.url };
    });
    afterAll(async () => {
        await relay.stop();
        postgres.remove();
        certificates.remove();
        rmSync(socketFolder, { recursive: true });
    });

    async function deploy(way, overrides = {}) {
        const PORT = String(await freePort());
        const path = join(socketFolder, 'server.sock');
        const onLoopback = { upstream: `127.0.0.1:${PORT}`, settings: { PORT, TRUSTED_PROXIES: '127.0.0.1' } };
        const { settings, ...site } = {
            loopback: onLoopback,
            'a Unix socket': { upstream: `unix:${path}`, settings: { HOST: path, TRUSTED_PROXIES: 'unix' } },
            TLS: { ...onLoopback, settings: { ...onLoopback.settings, ...certificate }, edit: speakingTls(certificate) }
        }[way];
        const nginx = await startNginx({ certificate, ...site });
        const server = await startBehindProxy(certificate, {
            ...required,
            ...settings,
            PUBLIC_URL: nginx.url,
            ...overrides
        });
        return { nginx, server, stop: () => server.stop().then(nginx.stop) };
    }

    test.each(['loopback', 'a Unix socket', 'TLS'])(
        'that nginx reaches by %s carries HTTP, uploads and sockets',
        async (way) => {
            const { nginx, server, stop } = await deploy(way, { LOG_LEVEL: 'debug' });
            try {
                const user = await signInByRelay(server, relay);
                const { url } = await succeeded(user.upload(await noisyPhoto(1600)));
                expect((await user.get(url)).headers.get('content-type')).toBe('image/jpeg');
                await user.get(`/listings?q=${user.identifier.slice(1)}`);

                const { socket } = await user.connect();
                const closed = new Promise((resolve) => socket.on('disconnect', resolve));
                await succeeded(user.post('/auth/sign-out', undefined, { origin: nginx.url }));
                expect(await closed).toBe('io server disconnect');

                for (const secret of [user.identifier.slice(3), user.code, user.token, user.refreshToken])
                    expect(server.output() + nginx.accessLog()).not.toContain(secret);
            } finally {
                await stop();
            }
        }
    );

    describe('behind nginx on loopback', () => {
        let nginx, server, stop;
        beforeAll(async () => ({ nginx, server, stop } = await deploy('loopback', { RATE_LIMIT_FACTOR: '0.01' })));
        afterAll(() => stop());

        const directly = (localAddress, line, headers) =>
            exchange(
                connect({ host: '127.0.0.1', port: Number(server.settings.PORT), localAddress }),
                requestText(line, headers)
            );
        const upgrade = {
            Connection: 'Upgrade',
            Upgrade: 'websocket',
            'Sec-WebSocket-Version': 13,
            'Sec-WebSocket-Key': btoa('0123456789abcdef')
        };

        test('believes the proxy that a call came over HTTPS', async () => {
            expect(await directly('127.0.0.1', 'GET /brands', { 'X-Forwarded-Proto': 'https' })).toContain('toyota');
        });

        test.each([
            ['the proxy, of a call that came in the clear', '127.0.0.1', { 'X-Forwarded-Proto': 'http' }],
            ['the proxy, when one leg was in the clear', '127.0.0.1', { 'X-Forwarded-Proto': 'https, http' }],
            ['the proxy, when it does not say', '127.0.0.1', {}],
            ['anyone else, whatever he says', '127.0.0.2', { 'X-Forwarded-Proto': 'https' }]
        ])('gives no data and no socket to %s', async (_, from, headers) => {
            for (const path of ['/brands', '/', '/app/'])
                expect(await directly(from, `GET ${path}`, headers)).toMatch(/^HTTP\/1.1 403[^]*tls_required/);
            const reply = await directly(from, 'GET /socket.io/?EIO=4&transport=websocket', { ...headers, ...upgrade });
            expect(reply).toMatch(/^HTTP\/1.1 4[^]*tls_required/);
        });

        test("counts limits by the client's own address", async () => {
            const askFrom = async (localAddress, claimed) => {
                const agent = new Agent({ localAddress, connect: { ca: server.ca } });
                const visitor = clientOf({ url: server.url.replace('localhost', '127.0.0.1'), agent });
                const { status } = await visitor.post(
                    '/auth/otp/request',
                    { identifier: newPhone() },
                    { 'x-forwarded-for': claimed }
                );
                await agent.close();
                return status;
            };
            const statuses = [];
            for (const [place, from] of ['127.0.0.2', '127.0.0.2', '127.0.0.2', '127.0.0.3'].entries())
                statuses.push(await askFrom(from, `192.0.2.${place}`));
            expect(statuses).toEqual([200, 200, 429, 200]);
        });

        test('sends plain HTTP to HTTPS, and offers no weak protocol or cipher', async () => {
            const reply = await exchange(connect(nginx.plainPort, '127.0.0.1'), requestText('GET /brands'));
            expect(reply).toMatch(/^HTTP\/1.1 301[^]*Location: https:\/\/localhost\/brands/);
            const { protocols, ciphers, weakCiphers } = scanTls(server);
            expect([protocols, ciphers.length, weakCiphers]).toEqual([['TLSv1.2', 'TLSv1.3'], 6, []]);
        });
    });

    test('does not start without what it needs, or with a certificate for another name', async () => {
        const PUBLIC_URL = 'https://localhost';
        expect(await refusalToStart({ PUBLIC_URL })).toMatch(
            /^DATABASE_URL: .*\nTLS_CERT .*\nSMS_RELAY_URL or SMTP_URL: .*\n$/
        );
        const forAnother = certificates.make({ names: 'DNS:parts.example' });
        expect(await refusalToStart({ ...required, ...forAnother, PUBLIC_URL })).toContain(
            'TLS_CERT: does not cover localhost'
        );
    });
});
