import { once } from 'node:events';
import { chownSync, copyFileSync, statSync } from 'node:fs';
import { createServer } from 'node:https';
import { join } from 'node:path';
import pg from 'pg';
import { certificateMaker, pemOf } from '../support/certificates';
import { clientOf } from '../support/client';
import { refusalToStart } from '../support/deployment';
import { startMailServer } from '../support/mail';
import { newPhone } from '../support/market';
import { describeWith } from '../support/needs';
import { startPostgres } from '../support/postgres';
import { startRedis } from '../support/redis';
import { startServer } from '../support/server';
import { stopsAfterEach } from '../support/teardown';
import { eventually } from '../support/wait';

// Each peer is on loopback, and is addressed as one on another host would have to be.
describeWith(
    'openssl',
    'initdb',
    'redis-server'
)('a peer with a private certificate', () => {
    const started = stopsAfterEach();
    const certificates = certificateMaker();
    let certificate, trusting;
    beforeAll(() => {
        certificate = certificates.make();
        trusting = { NODE_EXTRA_CA_CERTS: certificate.TLS_CERT };
    });
    afterAll(certificates.remove);

    async function statusOfCode(identifier, settings) {
        const server = await started(startServer(settings));
        return (await clientOf(server).post('/auth/otp/request', { identifier })).status;
    }

    test('gets texts only once its CA is supplied', async () => {
        let posts = 0;
        const relay = createServer(pemOf(certificate), (_request, response) => response.end(String(++posts)));
        await once(relay.listen(0, '127.0.0.1'), 'listening');
        await started({ stop: () => relay.close().closeAllConnections() });
        const settings = {
            SMS_RELAY_URL: `https://127.0.0.1:${relay.address().port}/`,
            RELAY_SECRET: `whsec_${'A'.repeat(32)}`
        };
        expect([await statusOfCode(newPhone(), settings), posts]).toEqual([503, 0]);
        expect([await statusOfCode(newPhone(), { ...settings, ...trusting }), posts]).toEqual([200, 1]);
    });

    test.each([
        ['TLS', true, (host) => `smtps://${host}`],
        ['STARTTLS', false, (host) => `smtp://${host}?requireTLS=true`]
    ])('gets mail by %s only once its CA is supplied', async (_, secure, urlOf) => {
        const { host, mails } = await started(startMailServer({ secure, ...pemOf(certificate) }));
        expect(await statusOfCode('sample@example.com', { SMTP_URL: urlOf(host) })).toBe(503);
        expect(await statusOfCode('sample@example.com', { SMTP_URL: urlOf(host), ...trusting })).toBe(200);
        expect(mails).toMatchObject([{ secure: true }]);
    });

    test('gets no mail if it does not offer STARTTLS', async () => {
        const { host, mails } = await started(startMailServer({ disabledCommands: ['STARTTLS'] }));
        const settings = { SMTP_URL: `smtp://${host}?requireTLS=true`, ...trusting };
        expect([await statusOfCode('sample@example.com', settings), mails]).toEqual([503, []]);
    });

    test('is used as Redis only once its CA is supplied', async () => {
        const { url } = await started(startRedis({ certificate }));
        const doubting = await started(startServer({ REDIS_URL: url }));
        expect(doubting.output()).toMatch(/self.signed certificate.*Redis away/);
        const server = await started(startServer({ REDIS_URL: url, ...trusting }));
        expect([(await clientOf(server).get('/health')).status, server.output().includes('Redis away')]).toEqual([
            200,
            false
        ]);
    });

    test('is used as the database only over TLS, and only once its CA is supplied', async () => {
        const postgres = await startPostgres();
        await started({ stop: postgres.remove });
        const DATABASE_URL = `${postgres.url}?sslmode=verify-full`;
        expect(await refusalToStart({ DATABASE_URL, ...trusting })).toMatch(/^DATABASE_URL: .*does not support SSL/);

        const { uid, gid } = statSync(postgres.folder);
        for (const [from, name] of [
            [certificate.TLS_CERT, 'server.crt'],
            [certificate.TLS_KEY, 'server.key']
        ]) {
            copyFileSync(from, join(postgres.folder, 'data', name));
            chownSync(join(postgres.folder, 'data', name), uid, gid);
        }
        const admin = new pg.Pool({ connectionString: postgres.url, max: 1 });
        await started({ stop: () => admin.end() });
        await admin.query('alter system set ssl = on');
        await admin.query('select pg_reload_conf()');
        await eventually(async () => (await admin.query('show ssl')).rows[0].ssl === 'on');
        expect(await refusalToStart({ DATABASE_URL })).toMatch(/^DATABASE_URL: .*self.signed certificate/);

        await started(startServer({ DATABASE_URL, ...trusting }));
        const { rows } = await admin.query('select distinct ssl from pg_stat_ssl where pid <> pg_backend_pid()');
        expect(rows).toEqual([{ ssl: true }]);
    });
});
