import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf } from '../support/client';
import { describeWith } from '../support/needs';
import { startPostgres } from '../support/postgres';
import { startRedis } from '../support/redis';
import { startRelay } from '../support/relay';
import { startServer, temporaryFolder } from '../support/server';
import { eventually } from '../support/wait';
import { startMixedLoad } from './mixed-load';

const KILLS = 20;

describeWith('initdb', 'redis-server')('under a load of offers and messages', () => {
    let postgres, redis, relay, settings, server, load;

    async function restartAfter(signal) {
        const ended = server;
        // The signal comes first, so that calls are in flight when it lands.
        ended.child.kill(signal);
        await eventually(() => ended.child.exitCode ?? ended.child.signalCode);
        await ended.stop();
        server = await startServer(settings);
        await load.progresses();
        return ended.child.exitCode;
    }

    beforeAll(async () => {
        [postgres, redis, relay] = [await startPostgres(), await startRedis(), await startRelay()];
        settings = {
            DATABASE_URL: postgres.url,
            REDIS_URL: redis.url,
            DATA_DIR: temporaryFolder(),
            ...relay.pushSettings
        };
        server = await startServer(settings);
        // A slow relay means that a kill often finds pushes half sent.
        relay.answerWith(() => sleep(100, 200));
        load = await startMixedLoad(() => server);
    });
    afterAll(async () => {
        await load.stop();
        await Promise.all([server.stop(), relay.stop(), redis.stop()]);
        postgres.remove();
        rmSync(settings.DATA_DIR, { recursive: true });
    });

    test(`service returns after each of ${KILLS} SIGKILLs`, async () => {
        for (let kill = 0; kill < KILLS; kill++) {
            await sleep(kill * 17);
            expect(await restartAfter('SIGKILL')).toBeNull();
        }
    }, 300_000);

    test('SIGTERM ends the server cleanly', async () => {
        expect(await restartAfter('SIGTERM')).toBe(0);
    });

    test.each(['fast', 'immediate'])('after PostgreSQL stops (%s) calls get a 503, then work again', async (mode) => {
        const merchant = clientOf(server, load.merchant.token);
        postgres.stop(mode);
        const away = await merchant.get('/me');
        postgres.start();
        expect(away).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
        await load.progresses();
        expect((await merchant.get('/me')).status).toBe(200);
    });

    test('trade goes on without Redis, and without the relay', async () => {
        await Promise.all([redis.stop(), relay.stop()]);
        await load.progresses();
        await eventually(() => server.output().includes('pushes will be retried'));
        await Promise.all([redis.start(), relay.restart()]);
        await eventually(() => server.output().includes('Redis back'));
        expect(server.child.exitCode).toBeNull();
    });

    test('afterwards nothing acknowledged is lost or doubled, and every push has gone out', async () => {
        await load.stop();
        const { offers, messages } = load.acknowledged;
        const stored = async (text) => (await server.sql(`${text} order by 1`)).map(({ id }) => id);
        const everyOffer = [...offers].sort();
        expect(load.wrongAnswers).toEqual([]);
        expect(await stored('select id from part_requests')).toHaveLength(offers.length);
        expect(await stored('select id from offers')).toEqual(everyOffer);
        expect(await stored('select id from live_listings')).toEqual(everyOffer);
        expect(await stored(`select (event ->> 'offerId')::uuid as id from messages where event is not null`)).toEqual(
            everyOffer
        );
        expect(await stored(`select id from messages where kind = 'text'`)).toEqual([...messages].sort());

        await eventually(
            async () => (await stored(`select id from pgboss.job where name = 'push'`)).length === 0,
            80_000
        );
        // One webhook id for each offer and each message, however often it was posted.
        const pushes = [...new Map(relay.posts.map(({ id, body }) => [id, body.data])).values()];
        const toThreads = pushes.filter(({ opens }) => opens === 'thread');
        expect(toThreads.flatMap(({ offerId }) => offerId ?? []).sort()).toEqual(everyOffer);
        expect(toThreads.filter(({ offerId }) => !offerId)).toHaveLength(messages.length);
    });
});
