import { offerStatuses, receivedOffer } from '@contract/records/offer';
import { clientOf, succeeded } from '../support/client';
import { accept, change, decline, everyItem, recordQueuedPushes, refusalOf, threadOf } from '../support/deal';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

let server, pushesOf, merchant, rival, customer, request, offer, rivalOffer;

beforeAll(async () => {
    server = await startServer();
    pushesOf = await recordQueuedPushes(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
    [merchant, rival, customer] = await Promise.all([
        newMerchant(server, { lat: 30.05, lng: 31.24 }),
        newMerchant(server),
        signIn(server)
    ]);
    request = await postRequest(customer);
    offer = await postOffer(merchant, request);
    rivalOffer = await postOffer(rival, request, { price: 1400 });
});

const statusOf = async (client, path) => (await succeeded(client.get(path))).status;
const requestStatus = () => statusOf(customer, `/requests/${request.id}`);
const availabilityOf = async ({ id }) => (await clientOf(server).get(`/listings/${id}`)).body.availability ?? 'hidden';
const isThisRequest = ({ id }) => id === request.id;

test('accepting reserves the part, rejects the others and takes the request off the feed', async () => {
    const [winner, loser] = await Promise.all([merchant.connect(), rival.connect()]);
    const accepted = await succeeded(accept(customer, offer));

    expect(receivedOffer.parse(accepted)).toMatchObject({ status: 'accepted', version: 1 });
    expect(await statusOf(rival, `/offers/${rivalOffer.id}`)).toBe('rejected');
    expect(await requestStatus()).toBe('fulfilled');
    expect([await availabilityOf(offer), await availabilityOf(rivalOffer)]).toEqual(['reserved', 'hidden']);
    expect([await pushesOf(merchant), await pushesOf(rival)]).toEqual([['offer_accepted'], []]);
    expect(await winner.waitFor('offer:changed')).toMatchObject({ id: offer.id, status: 'accepted' });
    await loser.waitFor('request:gone', isThisRequest);
    expect(loser.heard('offer:changed')).toMatchObject([{ id: rivalOffer.id, status: 'rejected' }]);
    expect(loser.heard('message:new')).toMatchObject([{ senderId: customer.id, event: { type: 'rejected' } }]);
});

test("the customer sees the shop's phone and pin only once he accepts", async () => {
    const shops = async () => (await everyItem(customer, `/requests/${request.id}/offers`, 1)).map(({ shop }) => shop);
    const unnamed = { name: 'Nile Auto Halves', city: 'cairo', phone: null, lat: null, lng: null };
    expect(await shops()).toEqual([unnamed, unnamed]);

    await succeeded(accept(customer, offer));
    expect(await shops()).toEqual([unnamed, { ...unnamed, phone: '+201222333444', lat: 30.05, lng: 31.24 }]);
});

test('terms that changed since he looked cannot be accepted', async () => {
    const edited = await succeeded(change(merchant, offer, { price: '1,900' }));

    expect(await refusalOf(accept(customer, offer))).toEqual([409, 'offer_changed']);
    expect(await refusalOf(accept(customer, { id: offer.id }))).toEqual([400, 'invalid_input']);
    expect(await succeeded(accept(customer, edited))).toMatchObject({ price: 1900 });
    expect(await refusalOf(change(merchant, offer, { price: 2500 }))).toEqual([409, 'offer_state']);
});

test('a sold part stays listed and its request stays fulfilled, also after day 14', async () => {
    await succeeded(accept(customer, offer));
    await ageRequest(server, request, 15);

    expect(await succeeded(change(merchant, offer, { status: 'sold' }))).toMatchObject({ status: 'sold' });
    expect([await requestStatus(), await availabilityOf(offer)]).toEqual(['fulfilled', 'sold']);
});

test.each([
    ['the merchant', () => change(merchant, offer, { status: 'not_sold' }), () => merchant],
    ['the customer', () => decline(customer, offer), () => customer]
])('when %s calls the sale off, the request reopens and the loser can price again', async (_, callOff, actor) => {
    await succeeded(accept(customer, offer));
    const loser = await rival.connect();

    expect(await succeeded(callOff())).toMatchObject({ status: 'not_sold' });
    expect((await threadOf(customer, offer.conversationId)).at(-1).senderId).toBe(actor().id);
    expect([await requestStatus(), await availabilityOf(offer)]).toEqual(['open', 'hidden']);
    expect(await pushesOf(rival)).toEqual(['request_reopened']);
    await loser.waitFor('request:new', isThisRequest);

    const again = await postOffer(rival, request, { price: 1300 });
    expect(again.id).not.toBe(rivalOffer.id);
    expect(again.conversationId).toBe(rivalOffer.conversationId);
    expect(await statusOf(rival, `/offers/${rivalOffer.id}`)).toBe('rejected');
});

test('a sale called off after day 14 leaves the request expired, and tells no loser', async () => {
    await succeeded(accept(customer, offer));
    await ageRequest(server, request, 15);
    await succeeded(change(merchant, offer, { status: 'not_sold' }));

    expect(await requestStatus()).toBe('expired');
    expect(await pushesOf(rival)).toEqual([]);
});

test('closing rejects the sent offers and takes the request off the feed', async () => {
    const watcher = await rival.connect();
    const close = () => customer.post(`/requests/${request.id}/close`);

    expect(await succeeded(close())).toMatchObject({ id: request.id, status: 'closed' });
    await watcher.waitFor('request:gone', isThisRequest);
    expect(watcher.heard('offer:changed')).toMatchObject([{ id: rivalOffer.id, status: 'rejected' }]);
    expect(await refusalOf(close())).toEqual([409, 'request_unavailable']);
});

test("a suspended shop's offer cannot be accepted until it is reinstated", async () => {
    await setShopStatus(server, merchant, 'suspended');
    expect(await refusalOf(accept(customer, offer))).toEqual([409, 'offer_unavailable']);
    expect(await refusalOf(change(merchant, offer, { price: 900 }))).toEqual([403, 'merchant_suspended']);
    expect(await everyItem(merchant, '/offers/mine')).toEqual([offer]);

    await setShopStatus(server, merchant, 'approved');
    expect(await succeeded(accept(customer, offer))).toMatchObject({ status: 'accepted' });
});

test("nobody reads or moves an offer from another's side", async () => {
    const stranger = await signIn(server);
    const calls = [
        rival.get(`/offers/${offer.id}`),
        change(rival, offer, { status: 'withdrawn' }),
        accept(merchant, offer),
        accept(stranger, offer),
        decline(merchant, offer),
        rival.get(`/requests/${request.id}/offers`),
        stranger.post(`/requests/${request.id}/close`)
    ];
    for (const call of calls) expect(await refusalOf(call)).toEqual([404, 'not_found']);
});

test('terms and a status in one change are refused, and so is accepting for the customer', async () => {
    for (const fields of [{ status: 'withdrawn', price: 900 }, { status: 'accepted' }]) {
        expect(await refusalOf(change(merchant, offer, fields))).toEqual([400, 'invalid_input']);
    }
});

test('My offers pages newest first, filters by the status in force, and counts each', async () => {
    const withdraw = (made) => change(merchant, made, { status: 'withdrawn' });
    const settle = (status) => (made) => accept(customer, made).then(() => change(merchant, made, { status }));
    const routes = {
        accepted: (made) => accept(customer, made),
        sold: settle('sold'),
        not_sold: settle('not_sold'),
        rejected: (made) => decline(customer, made),
        withdrawn: withdraw,
        expired: (made) => ageRequest(server, { id: made.requestId }, 15)
    };
    const ids = { sent: offer.id };
    for (const [status, route] of Object.entries(routes)) {
        const made = await postOffer(merchant, await postRequest(customer));
        await route(made);
        ids[status] = made.id;
    }

    const all = await everyItem(merchant, '/offers/mine', 2);
    expect(all.map(({ status, id }) => [status, id])).toEqual(Object.entries(ids).reverse());
    for (const status of offerStatuses) {
        expect(await everyItem(merchant, `/offers/mine?status=${status}`)).toMatchObject([{ id: ids[status], status }]);
    }
    expect(await succeeded(merchant.get('/offers/mine/counts'))).toEqual(
        Object.fromEntries(offerStatuses.map((status) => [status, 1]))
    );
});

test('a move made in the console carries everything along and reaches the sockets', async () => {
    const [watcher, loser] = await Promise.all([customer.connect(), rival.connect()]);
    await server.sql(`update offers set status = 'accepted' where id = $1`, [offer.id]);

    expect([await requestStatus(), await availabilityOf(rivalOffer)]).toEqual(['fulfilled', 'hidden']);
    expect(await pushesOf(merchant)).toEqual(['offer_accepted']);
    await watcher.waitFor('offer:changed', ({ id, status }) => id === offer.id && status === 'accepted');
    await loser.waitFor('message:new', ({ event }) => event.type === 'rejected');
    await loser.waitFor('request:gone', isThisRequest);
});

test('a request closed in the console leaves the feeds', async () => {
    const watcher = await rival.connect();
    await server.sql(`update part_requests set status = 'closed' where id = $1`, [request.id]);

    expect(await statusOf(merchant, `/offers/${offer.id}`)).toBe('rejected');
    await watcher.waitFor('request:gone', isThisRequest);
});
