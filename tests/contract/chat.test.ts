import { conversation as conversationRecord, message as messageRecord } from '@contract/records/chat';
import { succeeded } from '../support/client';
import { change, everyItem, recordQueuedPushes, refusalOf, say, threadOf } from '../support/deal';
import { uploadPhoto } from '../support/photos';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

let server, pushesOf, merchant, customer, request, threadId, merchantSide, customerSide;

beforeAll(async () => {
    server = await startServer();
    pushesOf = await recordQueuedPushes(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
    [merchant, customer] = await Promise.all([newMerchant(server), signIn(server)]);
    request = await postRequest(customer);
    threadId = (await succeeded(openThread(request))).id;
    [merchantSide, customerSide] = await Promise.all([merchant.connect(), customer.connect()]);
});

const openThread = ({ id }, by = merchant) => by.post('/conversations', { requestId: id });
const markRead = ({ socket }) => socket.emitWithAck('message:read', { conversationId: threadId });
const unreadOf = async (client) => (await succeeded(client.get('/conversations/unread'))).count;

test('a message is stored, acknowledged, passed on, ticked and pushed', async () => {
    const sent = await say(merchantSide, threadId, 'Is the mirror heated?', { clientId: 'one' });

    expect(messageRecord.parse(sent)).toMatchObject({ seq: 1, clientId: 'one', senderId: merchant.id, readAt: null });
    expect(sent.deliveredAt).toBe(sent.sentAt);
    expect(await customerSide.waitFor('message:new')).toEqual(sent);
    expect(await merchantSide.waitFor('message:delivered')).toMatchObject({ userId: customer.id, seq: 1 });
    expect(await threadOf(customer, threadId)).toEqual([sent]);
    expect([await pushesOf(customer), await pushesOf(merchant)]).toEqual([['message'], []]);
});

test("reading clears the reader's count and ticks the other side's messages only", async () => {
    await postOffer(merchant, request);
    await say(customerSide, threadId, 'Heated?');
    await say(merchantSide, threadId, 'Yes');
    expect([await unreadOf(customer), await unreadOf(merchant)]).toEqual([2, 1]);

    expect(await markRead(customerSide)).toEqual({ ok: true });
    const { at, ...receipt } = await merchantSide.waitFor('message:read');
    expect(receipt).toEqual({ conversationId: threadId, userId: customer.id, seq: 3 });
    expect([await unreadOf(customer), await unreadOf(merchant)]).toEqual([0, 1]);

    await say(merchantSide, threadId, 'And it folds');
    expect((await threadOf(merchant, threadId)).map(({ readAt }) => readAt)).toEqual([at, null, at, null]);
});

test('a resent message is stored and sent on once, even from two sockets at once', async () => {
    const sides = [merchantSide, await merchant.connect()];
    const replies = await Promise.all([...sides, ...sides].map((side) => say(side, threadId, 'Hi', { clientId: 'x' })));
    const answer = await say(customerSide, threadId, 'Hello', { clientId: 'x' });

    expect(replies).toEqual(Array(4).fill(replies[0]));
    expect(await threadOf(customer, threadId)).toEqual([replies[0], answer]);
    expect(customerSide.heard('message:new')).toEqual([replies[0], answer]);
    expect(await pushesOf(customer)).toEqual(['message']);
});

test('a burst is stored in the order sent, and pages back and catches up without a gap', async () => {
    const bodies = Array.from({ length: 45 }, (_, index) => `Message ${index + 1}`);
    await Promise.all(bodies.map((body) => say(merchantSide, threadId, body)));
    const bodiesAt = async (query, limit) =>
        (await everyItem(customer, `/conversations/${threadId}/messages${query}`, limit)).map(({ body }) => body);

    expect(await bodiesAt('', 15)).toEqual(bodies.toReversed());
    expect(await bodiesAt('?afterSeq=22', 7)).toEqual(bodies.slice(22).reverse());
    expect(await bodiesAt('?afterSeq=45')).toEqual([]);
    expect(await refusalOf(customer.get(`/conversations/${threadId}/messages?cursor=x`))).toEqual([
        400,
        'invalid_input'
    ]);
});

test('the list shows the part, the offer, the last message and the other side, latest first', async () => {
    await succeeded(customer.patch('/me', { name: 'Mona Adel' }));
    const ownRequestThread = await succeeded(openThread(await postRequest(merchant), await newMerchant(server)));
    const offer = await postOffer(merchant, request);
    await succeeded(change(merchant, offer, { price: 1100 }));

    const [latest, ...older] = await everyItem(merchant, '/conversations', 1);
    expect(older).toMatchObject([{ id: ownRequestThread.id, offer: null, lastMessage: null }]);
    expect(conversationRecord.parse(latest)).toMatchObject({
        id: threadId,
        otherName: 'Mona',
        unreadCustomer: 2,
        part: { partName: 'Left mirror' },
        offer: { id: offer.id, price: 1100, status: 'sent' },
        lastMessage: { seq: 2, event: { type: 'changed', price: 1100 } }
    });
    expect(await everyItem(customer, '/conversations')).toEqual([{ ...latest, otherName: 'Nile Auto Halves' }]);
});

test('a thread starts only from a request that he can see, and outlives it', async () => {
    expect(await refusalOf(openThread(await postRequest(customer, { brandId: 'kia' })))).toEqual([404, 'not_found']);
    expect(await refusalOf(openThread(await postRequest(merchant)))).toEqual([404, 'not_found']);
    expect(await refusalOf(openThread(request, customer))).toEqual([403, 'shop_required']);

    await ageRequest(server, request, 15);
    expect(await refusalOf(openThread(request, await newMerchant(server)))).toEqual([409, 'request_unavailable']);
    expect((await succeeded(openThread(request))).id).toBe(threadId);
    expect(await say(merchantSide, threadId, 'Still need it?')).toMatchObject({ seq: 1 });
});

test('only its two sides read or write in a thread', async () => {
    const stranger = await newMerchant(server);
    const strangerSide = await stranger.connect();
    await say(merchantSide, threadId, 'Between us');

    for (const path of [`/conversations/${threadId}`, `/conversations/${threadId}/messages`]) {
        expect(await refusalOf(stranger.get(path))).toEqual([404, 'not_found']);
    }
    expect((await say(strangerSide, threadId, 'Hello')).error.code).toBe('not_found');
    expect((await markRead(strangerSide)).error.code).toBe('not_found');
    expect(strangerSide.heard('message:new')).toEqual([]);
    expect(await everyItem(stranger, '/conversations')).toEqual([]);
});

test('a suspended merchant reads but cannot send, and is told why in his language', async () => {
    const earlier = await say(merchantSide, threadId, 'Before', { clientId: 'before' });
    await succeeded(merchant.patch('/me', { language: 'en' }));
    await setShopStatus(server, merchant, 'suspended');
    await say(customerSide, threadId, 'Are you there?');

    expect((await say(merchantSide, threadId, 'After')).error).toEqual({
        code: 'merchant_suspended',
        message: expect.stringContaining('suspended')
    });
    expect(await say(merchantSide, threadId, 'Before', { clientId: 'before' })).toEqual(earlier);
    expect(await markRead(merchantSide)).toEqual({ ok: true });
    expect(await threadOf(merchant, threadId)).toHaveLength(2);
});

test('an image must be his own upload, and then the other side can see it', async () => {
    const [own, foreign] = [await uploadPhoto(merchant), await uploadPhoto(customer)];
    const send = (imageUrl) => say(merchantSide, threadId, '', { kind: 'image', imageUrl });

    expect(Object.keys((await send(foreign)).error.fields)).toEqual(['imageUrl']);
    expect(await send(own)).toMatchObject({ seq: 1, kind: 'image', imageUrl: own, body: '' });
    expect((await customer.get(own)).status).toBe(200);
});

test('a bad message is refused with its reason, and the socket goes on working', async () => {
    const badFields = [{ body: ' \u0000' }, { body: 'x'.repeat(2001) }, { kind: 'offer_event' }, { kind: 'image' }];
    for (const fields of [...badFields, { clientId: undefined }, { conversationId: 'x' }]) {
        expect((await say(merchantSide, threadId, 'Hi', fields)).error.code).toBe('invalid_input');
    }
    expect((await merchantSide.socket.emitWithAck('message:send', null)).error.code).toBe('invalid_input');
    merchantSide.socket.emit('message:send').emit('message:read', 5, 'no callback');

    expect(await say(merchantSide, threadId, '👍'.repeat(2000))).toMatchObject({ seq: 1 });
});

test("the database refuses to edit or delete a message, but for emptying an erased sender's own", async () => {
    await postOffer(merchant, request);
    await say(merchantSide, threadId, 'Agreed at 1,250');
    await say(customerSide, threadId, 'Agreed');
    await markRead(customerSide);
    const run = (action, seq) => server.sql(`${action} where conversation_id = $1 and seq = $2`, [threadId, seq]);
    const refused = (attempt) => expect(attempt).rejects.toThrow('Messages cannot be edited or deleted');

    await refused(run(`update messages set body = ''`, 2));
    await refused(server.sql('truncate messages'));
    await server.sql('update users set erased_at = now() where id = $1', [merchant.id]);
    for (const assignment of [`body = 'Agreed at 9'`, 'read_at = null', `sent_at = '2020-01-01'`]) {
        await refused(run(`update messages set ${assignment}`, 2));
    }
    await refused(run('delete from messages', 2));
    for (const seq of [1, 3]) await refused(run(`update messages set body = ''`, seq));
    await run(`update messages set body = '', client_id = null`, 2);
    expect((await threadOf(customer, threadId))[1]).toMatchObject({ body: '', clientId: null });
});

test('the 121st message in a minute is refused and not stored', async () => {
    const strict = await startServer({ RATE_LIMIT_FACTOR: '1' });
    try {
        const sender = await newMerchant(strict);
        const { id } = await succeeded(openThread(await postRequest(await signIn(strict)), sender));
        const side = await sender.connect();
        const replies = await Promise.all(Array.from({ length: 121 }, () => say(side, id, 'Hi')));

        expect(replies.map(({ error }) => error?.code)).toEqual([...Array(120).fill(undefined), 'rate_limited']);
        expect(await threadOf(sender, id)).toHaveLength(120);
    } finally {
        await strict.stop();
    }
});
