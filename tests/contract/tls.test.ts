import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { copyFileSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { certificateMaker, handshake, pemOf, portOf, scanTls } from '../support/certificates';
import { refusalToStart } from '../support/deployment';
import { signIn } from '../support/market';
import { describeWith } from '../support/needs';
import { exchange, requestText } from '../support/raw-http';
import { startServer } from '../support/server';
import { eventually } from '../support/wait';

const certificates = certificateMaker();
let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop().then(certificates.remove));

const inData = (...parts) => join(server.settings.DATA_DIR, ...parts);

describe('the listener', () => {
    test.each(['TLSv1.2', 'TLSv1.3'])('speaks %s', async (version) => {
        expect((await handshake(server, { minVersion: version, maxVersion: version })).protocol).toBe(version);
    });

    // An alert comes from the server, so it shows that our client did make the offer.
    test.each(['TLSv1', 'TLSv1.1'])('refuses %s', async (version) => {
        const offer = { minVersion: version, maxVersion: version, ciphers: 'ALL:@SECLEVEL=0' };
        await expect(handshake(server, offer)).rejects.toThrow('alert protocol version');
    });

    test('refuses every CBC cipher', async () => {
        const offer = { maxVersion: 'TLSv1.2', ciphers: 'ALL:!AESGCM:!CHACHA20:@SECLEVEL=0' };
        await expect(handshake(server, offer)).rejects.toThrow('alert handshake failure');
    });

    test('gives plain HTTP no reply', async () => {
        const socket = connect(portOf(server), '127.0.0.1');
        expect(await exchange(socket, requestText('GET /brands', { 'X-Forwarded-Proto': 'https' }))).not.toMatch(
            /HTTP|toyota/
        );
    });

    test('refuses a busy port', async () => {
        expect(await refusalToStart({ PORT: String(portOf(server)) })).toContain(`Port ${portOf(server)} is in use`);
    });
});

describeWith('sslscan', 'openssl')('sslscan', () => {
    const expectOnlyStrong = ({ protocols, ciphers, weakCiphers, report }) => {
        expect(protocols).toEqual(['TLSv1.2', 'TLSv1.3']);
        expect([ciphers.length, weakCiphers]).toEqual([6, []]);
        expect(report).not.toMatch(/Compression enabled|Insecure session renegotiation|\d vulnerable to heartbleed/);
    };

    test('finds no weak protocol or cipher with the local certificate', () => expectOnlyStrong(scanTls(server)));

    test("finds none after an operator's certificate is renewed to an RSA one", async () => {
        const files = certificates.make();
        const operated = await startServer(files);
        const renewed = certificates.make({ rsaBits: 2048 });
        for (const name of ['TLS_KEY', 'TLS_CERT']) copyFileSync(renewed[name], files[name]);
        try {
            await eventually(() => handshake(operated, { ca: pemOf(renewed).cert }));
            expectOnlyStrong(scanTls(operated));
        } finally {
            await operated.stop();
        }
    });
});

describeWith('openssl')('the local CA', () => {
    const verdictOn = (names) => {
        const { TLS_CERT } = certificates.make({ names, issuer: inData('tls', 'ca.key') });
        const { stdout, stderr } = spawnSync('openssl', ['verify', '-CAfile', inData('tls', 'ca.pem'), TLS_CERT]);
        return `${stdout}${stderr}`;
    };

    test.each(['DNS:localhost', 'IP:192.168.1.20', 'IP:10.1.2.3', 'IP:::1'])('can vouch for %s', (name) => {
        expect(verdictOn(name)).toContain(': OK');
    });

    test.each([
        'DNS:parts.example',
        'DNS:localhost,DNS:parts.example',
        'DNS:notlocalhost',
        'IP:203.0.113.5',
        'IP:2001:db8::1'
    ])('cannot vouch for %s, even with its key in hand', (name) =>
        expect(verdictOn(name)).toContain('permitted subtree violation')
    );

    test('keeps its keys to their owner, and publishes none', () => {
        for (const path of ['tls/ca.key', 'tls/server.key', 'secrets/signing.key'])
            expect(statSync(inData(path)).mode & 0o777).toBe(0o600);
        expect(server.ca).not.toContain('PRIVATE KEY');
    });

    test('issues a certificate that iOS accepts', async () => {
        const { certificate } = await handshake(server);
        expect(certificate.subjectAltName).toMatch(/^DNS:localhost, IP Address:127\.0\.0\.1/);
        expect(certificate.keyUsage).toEqual(['1.3.6.1.5.5.7.3.1']);
        expect(Date.parse(certificate.validTo) - Date.parse(certificate.validFrom)).toBeLessThan(825 * 86_400_000);
    });

    test('renews a certificate that nears its end, while the server runs', async () => {
        const { cert, key } = pemOf(
            certificates.make({ names: 'DNS:localhost,IP:127.0.0.1,IP:::1', days: 5, issuer: inData('tls', 'ca.key') })
        );
        const before = (await handshake(server)).certificate.fingerprint;
        writeFileSync(inData('tls', 'ageing'), cert + key);
        renameSync(inData('tls', 'ageing'), inData('tls', 'server.key'));
        const served = await eventually(async () => {
            const { certificate } = await handshake(server);
            return certificate.fingerprint !== before && certificate;
        });
        expect(Date.parse(served.validTo)).toBeGreaterThan(Date.now() + 300 * 86_400_000);
    });

    test('covers the address in HOST, under the same authority at each start', async () => {
        const first = await startServer();
        const { DATA_DIR, DATABASE_URL } = first.settings;
        first.child.kill();
        await eventually(() => first.child.exitCode);
        const second = await startServer({ DATA_DIR, DATABASE_URL, HOST: '127.0.0.2' });
        try {
            const { certificate } = await handshake(second, { host: '127.0.0.2', ca: first.ca });
            expect(certificate.subjectAltName).toContain('127.0.0.2');
        } finally {
            await second.stop().then(() => first.stop());
        }
    });
});

describeWith('openssl')("an operator's certificate", () => {
    test.each([
        ['is missing', () => ({ ...certificates.make(), TLS_CERT: inData('none.pem') }), 'TLS_CERT: cannot be read'],
        [
            'has another key',
            () => ({ ...certificates.make(), TLS_KEY: certificates.make().TLS_KEY }),
            'TLS_KEY: is not the key'
        ],
        ['has expired', () => certificates.make({ days: -1 }), 'TLS_CERT: expired'],
        ['has a short key', () => certificates.make({ rsaBits: 1024 }), 'TLS_KEY: an RSA key needs']
    ])('that %s stops the start', async (_, files, message) => {
        expect(await refusalToStart(files())).toContain(message);
    });

    test('is reloaded on renewal without dropping sockets, and a broken renewal is left aside', async () => {
        const files = certificates.make();
        const operated = await startServer(files);
        try {
            const { socket } = await (await signIn(operated)).connect();
            const renewed = certificates.make();
            copyFileSync(renewed.TLS_CERT, files.TLS_CERT);
            await eventually(() => operated.output().includes('TLS_KEY: is not the key'));
            await handshake(operated);

            copyFileSync(renewed.TLS_KEY, files.TLS_KEY);
            const ca = readFileSync(renewed.TLS_CERT, 'utf8');
            const { certificate } = await eventually(() => handshake(operated, { ca }));
            expect([certificate.fingerprint, socket.connected]).toEqual([new X509Certificate(ca).fingerprint, true]);
        } finally {
            await operated.stop();
        }
    });
});
