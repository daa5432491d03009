import { offer as offerRecord } from '@contract/records/offer';
import { clientOf, succeeded } from '../support/client';
import { accept, change, recordQueuedPushes, refusalOf, threadOf } from '../support/deal';
import { uploadPhoto } from '../support/photos';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

let server, pushesOf, merchant, customer, request;

beforeAll(async () => {
    server = await startServer();
    pushesOf = await recordQueuedPushes(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
    [merchant, customer] = await Promise.all([newMerchant(server), signIn(server)]);
    request = await postRequest(customer);
});

const price = (terms = {}, by = merchant) =>
    by.post('/offers', { requestId: request.id, price: 1250, condition: 'used_original', ...terms });
const eventsOf = async (offer) => (await threadOf(customer, offer.conversationId)).map(({ body }) => body);
const offerCount = async () => (await succeeded(customer.get(`/requests/${request.id}`))).offerCount;
const listingOf = (offer) => clientOf(server).get(`/listings/${offer.id}`);

test('a price makes the offer, the listing, the count, the chat event and the push', async () => {
    const [customerSocket, merchantSocket] = await Promise.all([customer.connect(), merchant.connect()]);
    const { status, body: offer } = await price({ price: '١٬٢٥٠ جنيه' });

    expect(status).toBe(201);
    expect(offerRecord.parse(offer)).toEqual(offer);
    expect(offer).toMatchObject({ price: 1250, status: 'sent', version: 1, warrantyDays: null, photoUrls: [] });
    expect(offer.part).toEqual({ brandId: 'toyota', model: 'Corolla', year: 2015, partName: 'Left mirror' });
    expect((await listingOf(offer)).body).toMatchObject({ price: 1250, availability: 'available' });
    expect(await offerCount()).toBe(1);
    expect(await eventsOf(offer)).toEqual(['Offered EGP 1,250, used original']);
    expect(await pushesOf(customer)).toEqual(['offer_new']);
    for (const side of [customerSocket, merchantSocket]) {
        expect(await side.waitFor('offer:changed')).toEqual(offer);
        expect(await side.waitFor('message:new')).toMatchObject({ kind: 'offer_event', senderId: merchant.id });
    }
});

test('pricing again edits the same offer and keeps the history', async () => {
    const first = await succeeded(price({ warrantyDays: 14, note: 'Heated' }));
    const { status, body: second } = await price({ price: 1100, condition: 'refurbished', note: null });

    expect(status).toBe(200);
    expect(second).toMatchObject({ id: first.id, version: 2, price: 1100, warrantyDays: 14, note: null });
    expect((await listingOf(first)).body).toMatchObject({ price: 1100, condition: 'refurbished' });
    expect(await offerCount()).toBe(1);
    expect(await eventsOf(first)).toEqual([
        'Offered EGP 1,250, used original, 14-day warranty',
        'Changed to EGP 1,100, refurbished, 14-day warranty'
    ]);
    expect(await pushesOf(customer)).toEqual(['offer_new', 'offer_changed']);
});

test('saving unchanged terms changes nothing and sends nothing', async () => {
    const offer = await succeeded(price({ note: 'Heated' }));

    expect(await succeeded(price({ price: '1,250', note: ' Heated ' }))).toEqual(offer);
    expect(await succeeded(change(merchant, offer, { price: 1250 }))).toEqual(offer);
    expect(await succeeded(change(merchant, offer, {}))).toEqual(offer);
    expect(await eventsOf(offer)).toHaveLength(1);
    expect(await pushesOf(customer)).toEqual(['offer_new']);
});

test('a repeated clientId gives its offer and undoes no later edit, even once the request is taken', async () => {
    const { id } = await succeeded(price({ clientId: 'first' }));
    await succeeded(price({ clientId: 'second', price: 1100 }));
    const latest = await succeeded(price({ clientId: 'third', price: 1000 }));

    expect(await price({ clientId: 'first' })).toMatchObject({ status: 200, body: latest });
    expect(await price({ clientId: 'second', price: 1100 })).toMatchObject({ status: 200, body: latest });
    await succeeded(accept(customer, latest));
    expect(await price({ clientId: 'first' })).toMatchObject({ status: 200, body: { id, status: 'accepted' } });
    expect(await pushesOf(customer)).toEqual(['offer_new', 'offer_changed', 'offer_changed']);
});

test('a late retry does not revive a withdrawn offer', async () => {
    const offer = await succeeded(price({ clientId: 'once' }));
    await succeeded(change(merchant, offer, { status: 'withdrawn' }));

    expect(await succeeded(price({ clientId: 'once' }))).toMatchObject({ id: offer.id, status: 'withdrawn' });
    expect(await offerCount()).toBe(1);
});

test("a clientId is one merchant's, for one request", async () => {
    await succeeded(price({ clientId: 'shared' }));

    expect((await price({ clientId: 'shared' }, await newMerchant(server))).status).toBe(201);
    expect((await price({ clientId: 'shared', requestId: (await postRequest(customer)).id })).status).toBe(201);
});

test("checks run in order: the shop's standing, a repeat, the brand, then whether the request is open", async () => {
    const offer = await succeeded(price({ clientId: 'once' }));
    await succeeded(customer.post(`/requests/${request.id}/close`));
    expect(await refusalOf(price())).toEqual([409, 'request_unavailable']);

    await succeeded(merchant.patch('/merchant', { brandIds: ['kia'] }));
    expect(await refusalOf(price())).toEqual([404, 'not_found']);
    expect(await succeeded(price({ clientId: 'once' }))).toMatchObject({ id: offer.id, part: offer.part });

    for (const status of ['suspended', 'pending']) {
        await setShopStatus(server, merchant, status);
        expect(await refusalOf(price({ clientId: 'once' }))).toEqual([403, `merchant_${status}`]);
    }
});

test('his own, an unknown and an expired request cannot be priced, nor any without a shop', async () => {
    expect(await refusalOf(price({ requestId: (await postRequest(merchant)).id }))).toEqual([404, 'not_found']);
    expect(await refusalOf(price({ requestId: customer.id }))).toEqual([404, 'not_found']);
    expect(await refusalOf(price({}, await signIn(server)))).toEqual([403, 'shop_required']);
    await ageRequest(server, request, 15);
    expect(await refusalOf(price())).toEqual([409, 'request_unavailable']);
});

test('bad terms are refused by field, and nothing is saved', async () => {
    const badValues = {
        price: [0, '', null, 12.5, '1.250', -5, 10_000_001, 1e308, '9'.repeat(400), [1250], true],
        condition: ['used', null],
        warrantyDays: [366, -1, 'soon', 1.5],
        note: ['x'.repeat(301), {}],
        photoUrls: ['/media/x', null],
        clientId: ['', '\u0000'],
        requestId: ['1', null]
    };
    for (const [field, values] of Object.entries(badValues)) {
        for (const value of values) {
            const { status, body } = await price({ [field]: value });
            expect([value, status, Object.keys(body.error.fields)]).toEqual([value, 400, [field]]);
        }
    }
    expect(await offerCount()).toBe(0);
});

test('a note keeps its text, without what PostgreSQL cannot store', async () => {
    const offer = await succeeded(price({ note: 'مراية\u0000 "كهربا" \ud83d\\ 👍\n\'; --' }));
    expect(offer.note).toBe('مراية "كهربا" \\ 👍\n\'; --');
});

test("he can attach his own photos, and another's photo undoes the whole save", async () => {
    const [own, foreign] = [await uploadPhoto(merchant), await uploadPhoto(customer)];
    expect(await refusalOf(price({ photoUrls: [own, foreign], clientId: 'kept' }))).toEqual([400, 'invalid_input']);
    expect(await offerCount()).toBe(0);
    expect(await pushesOf(customer)).toEqual([]);

    const offer = await postOffer(merchant, request, { photoUrls: [own], clientId: 'kept' });
    expect((await customer.get(own)).status).toBe(200);
    expect(await refusalOf(change(merchant, offer, { photoUrls: [foreign] }))).toEqual([400, 'invalid_input']);
    expect(await succeeded(change(merchant, offer, { photoUrls: [] }))).toMatchObject({ version: 2, photoUrls: [] });
    expect((await listingOf(offer)).body.photoUrl).toBeNull();
});
