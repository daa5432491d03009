import { randomUUID } from 'node:crypto';
import { succeeded } from '../support/client';
import { newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { uploadPhoto } from '../support/photos';
import { startRelay } from '../support/relay';
import { BY_DAY, startServer } from '../support/server';
import { eventually } from '../support/wait';

const queueEmptied = (server) =>
    eventually(async () => (await server.sql(`select from pgboss.job where name = 'push'`)).length === 0);

describe('through the relay', () => {
    let server, relay;
    beforeAll(async () => {
        relay = await startRelay();
        server = await startServer({ ...relay.pushSettings, NODE_OPTIONS: BY_DAY });
    });
    afterEach(() => relay.answerWith(() => 200));
    afterAll(() => Promise.all([server.stop(), relay.stop()]));

    async function withDevice(user, language = 'en') {
        const pushToken = randomUUID();
        await succeeded(user.put('/me/push-token', { token: pushToken }));
        await succeeded(user.patch('/me', { language }));
        const posts = () => relay.posts.filter(({ body }) => body.token === pushToken);
        const pushed = (title) => relay.waitForPush((push) => push.token === pushToken && push.title.includes(title));
        return { ...user, pushToken, posts, pushed };
    }
    const newCustomer = async (language) => withDevice(await signIn(server), language);

    test('each step of a deal reaches the other side, in his language', async () => {
        const customer = await newCustomer('ar');
        const [merchant, rival] = [
            await withDevice(await newMerchant(server)),
            await withDevice(await newMerchant(server))
        ];
        const request = await postRequest(customer);
        const part = 'Left mirror · Toyota Corolla 2015';
        expect(await merchant.pushed('New request')).toMatchObject({
            body: part,
            data: { opens: 'request', requestId: request.id }
        });

        const offer = await postOffer(merchant, request);
        expect(await customer.pushed('جالك عرض جديد')).toEqual({
            token: customer.pushToken,
            title: 'جالك عرض جديد: 1,250 جنيه',
            body: 'Left mirror · تويوتا Corolla 2015 · استيراد · Nile Auto Halves',
            data: { opens: 'thread', requestId: request.id, offerId: offer.id, conversationId: offer.conversationId }
        });
        await postOffer(merchant, request, { price: 1100 });
        await customer.pushed('العرض اتعدّل: 1,100 جنيه');

        await postOffer(rival, request, { price: 2000 });
        await succeeded(customer.post(`/offers/${offer.id}/accept`, { version: 2 }));
        expect(await merchant.pushed('Your offer was accepted: EGP 1,100')).toMatchObject({
            body: `${part} · Used original`,
            data: { opens: 'offer', offerId: offer.id }
        });
        await succeeded(merchant.patch(`/offers/${offer.id}`, { status: 'not_sold' }));
        expect(await rival.pushed('A request is open again')).toMatchObject({ data: { requestId: request.id } });
    });

    test('a message shows the sender as the reader may know him', async () => {
        const [customer, merchant] = [await newCustomer(), await withDevice(await newMerchant(server))];
        await succeeded(customer.patch('/me', { name: 'Mona Sample' }));
        const { conversationId } = await postOffer(merchant, await postRequest(customer));
        const send = async (user, message) =>
            (await user.connect()).socket.emitWithAck('message:send', { conversationId, clientId: 'a', ...message });
        await send(customer, { kind: 'text', body: 'Is the mirror heated?' });
        await send(merchant, { kind: 'image', imageUrl: await uploadPhoto(merchant) });
        expect(await merchant.pushed('Mona')).toMatchObject({
            title: 'Mona · Left mirror',
            body: 'Is the mirror heated?',
            data: { opens: 'thread', conversationId }
        });
        expect((await customer.pushed('Nile Auto Halves')).body).toBe('Photo');
    });

    test('approval is pushed, unless the merchant has turned notifications off or signed out', async () => {
        const shops = [];
        for (const pushEnabled of [true, false, true])
            shops.push(
                await withDevice(await newMerchant(server, { status: 'pending', pushEnabled, brandIds: ['kia'] }))
            );
        await succeeded(shops[2].post('/auth/sign-out'));
        for (const shop of shops) await setShopStatus(server, shop, 'approved');
        await queueEmptied(server);
        expect(shops.map(({ posts }) => posts().map(({ body }) => body.title))).toEqual([
            ['Your shop is approved'],
            [],
            []
        ]);
    });

    test('only what failed is repeated, under the same id, down to the device', async () => {
        const [twoPhones, unlucky, lucky] = [await newCustomer(), await newCustomer(), await newCustomer()];
        await server.sql(`insert into sessions (user_id, push_token) values ($1, 'second phone')`, [twoPhones.id]);
        const postsTo = (token) => relay.posts.filter(({ body }) => body.token === token);
        const refused = ['second phone', unlucky.pushToken];
        relay.answerWith(({ body }) => (refused.includes(body.token) && postsTo(body.token).length < 3 ? 503 : 200));
        const merchant = await newMerchant(server);
        await Promise.all(
            [twoPhones, unlucky, lucky].map(async (user) => postOffer(merchant, await postRequest(user)))
        );
        await queueEmptied(server);

        for (const token of refused) {
            expect(postsTo(token).map(({ status }) => status)).toEqual([503, 503, 200]);
            expect(new Set(postsTo(token).map(({ id }) => id)).size).toBe(1);
        }
        for (const { posts } of [twoPhones, lucky]) expect(posts()).toHaveLength(1);
        expect(twoPhones.posts()[0].id).not.toBe(postsTo('second phone')[0].id);
    });

    test('a relay that is down is tried for more than 24 hours', async () => {
        const customer = await newCustomer();
        const offer = await postOffer(await newMerchant(server), await postRequest(customer));
        await queueEmptied(server);
        relay.answerWith(() => 503);
        const job = { kind: 'offer_new', userId: customer.id, offerId: offer.id };
        await server.sql(`select queue_job('push', $1)`, [job]);
        let waited = 0;
        await eventually(async () => {
            const [skipped] = await server.sql(`
                with next as (select id, start_after from pgboss.job where state = 'retry' and start_after > now())
                update pgboss.job j set start_after = now() from next where j.id = next.id
                returning extract(epoch from next.start_after - now())::float as seconds`);
            waited += skipped?.seconds ?? 0;
            return (await server.sql(`delete from pgboss.job where state = 'failed' returning id`)).length > 0;
        }, 60_000);
        expect(waited).toBeGreaterThan(24 * 3600);
    });

    test('a backlog of several batches goes out once each, and leaves nothing behind', async () => {
        const customer = await newCustomer();
        await server.sql(`select queue_job('push', $1) from generate_series(1, 2500)`, [
            { kind: 'shop_approved', userId: customer.id }
        ]);
        await queueEmptied(server);
        expect(customer.posts()).toHaveLength(2500);
        expect(new Set(customer.posts().map(({ id }) => id)).size).toBe(2500);
    });
});

test('without a relay, a running app is shown the push and the log holds ids only', async () => {
    const server = await startServer();
    try {
        const customer = await signIn(server);
        const app = await customer.connect();
        const offer = await postOffer(await newMerchant(server), await postRequest(customer));
        expect(await app.waitFor('push:shown')).toMatchObject({
            title: expect.stringContaining('1,250'),
            data: { offerId: offer.id }
        });
        await eventually(() => new RegExp(`"offer_new".*${customer.id}.*${offer.id}`).test(server.output()));
        expect(server.output()).not.toMatch(/mirror|Nile/);
    } finally {
        await server.stop();
    }
});
