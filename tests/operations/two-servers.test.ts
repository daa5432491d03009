import { rmSync } from 'node:fs';
import { clientOf, succeeded } from '../support/client';
import { say } from '../support/deal';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { describeWith } from '../support/needs';
import { uploadPhoto } from '../support/photos';
import { startPostgres } from '../support/postgres';
import { startRedis } from '../support/redis';
import { startRelay } from '../support/relay';
import { startServer, temporaryFolder } from '../support/server';
import { eventually } from '../support/wait';

describeWith('initdb', 'redis-server')('two servers started at once on an empty database', () => {
    const DATA_DIR = temporaryFolder();
    let postgres, redis, relay, first, second;
    beforeAll(async () => {
        [postgres, redis, relay] = [await startPostgres(), await startRedis(), await startRelay()];
        const settings = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, DATA_DIR, ...relay.pushSettings };
        [first, second] = await Promise.all([startServer(settings), startServer(settings)]);
    });
    afterAll(async () => {
        await Promise.all([first.stop(), second.stop()]);
        await Promise.all([relay.stop(), redis.stop()]);
        postgres.remove();
        rmSync(DATA_DIR, { recursive: true });
    });

    test('a deal runs with the customer on one and the merchant on the other', async () => {
        const [customer, merchant] = [await signIn(first), await newMerchant(second)];
        const [site, app] = [await customer.connect(), await merchant.connect()];
        const photo = await uploadPhoto(customer);
        const request = await postRequest(customer, { photoUrls: [photo] });
        await app.waitFor('request:new', ({ id }) => id === request.id);
        expect((await merchant.get(photo)).status).toBe(200);

        const offer = await postOffer(merchant, request);
        await site.waitFor('offer:changed', ({ id }) => id === offer.id);
        await say(site, offer.conversationId, 'Is the mirror heated?');
        await app.waitFor('message:new', ({ body }) => body === 'Is the mirror heated?');

        await succeeded(clientOf(first, merchant.token).post('/deletion-requests'));
        await eventually(() => app.socket.disconnected);
        expect((await merchant.get('/me')).status).toBe(401);
    });

    test('each push is sent by one of them only', async () => {
        const user = await signIn(first);
        await succeeded(user.put('/me/push-token', { token: 'one phone' }));
        await first.sql(`select queue_job('push', $1) from generate_series(1, 2500)`, [
            { kind: 'shop_approved', userId: user.id }
        ]);
        await eventually(async () => (await first.sql(`select from pgboss.job where name = 'push'`)).length === 0);
        expect(relay.posts).toHaveLength(2500);
        expect(new Set(relay.posts.map(({ id }) => id)).size).toBe(2500);
    });
});
