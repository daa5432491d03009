import { randomUUID } from 'node:crypto';
import { partRequest, requestDetail } from '@contract/records/request';
import { succeeded } from '../support/client';
import { idsOf } from '../support/feed';
import { ageRequest, newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer } from '../support/server';

const mirror = { brandId: 'toyota', model: 'Corolla', year: 2015, partName: 'Left mirror', city: 'giza' };

let server, customer, merchant;
beforeAll(async () => {
    server = await startServer();
    [customer, merchant] = [await signIn(server), await newMerchant(server)];
});
afterAll(() => server.stop());

const refusalOf = ({ status, body }) => [status, body.error?.code];

test('a request is stored as typed, tidied, and lives 14 days', async () => {
    const typed = { year: '٢٠١٥', partName: `  مراية  "شمال" \\ <b>`, vin: 'nze121-٣٠١٢٣٤٥', description: '' };
    const request = partRequest.parse(await postRequest(customer, typed));
    expect(request).toMatchObject({
        customerId: customer.id,
        year: 2015,
        partName: 'مراية "شمال" \\ <b>',
        vin: 'NZE121-3012345',
        description: null,
        status: 'open',
        offerCount: 0
    });
    expect(Date.parse(request.expiresAt) - Date.parse(request.createdAt)).toBe(14 * 24 * 3600_000);
});

test.each([
    ['brandId', 'batmobile'],
    ['year', 1969],
    ['partName', 'x'],
    ['photoUrls', [`/media/${randomUUID()}`]]
])('a bad %s is named and nothing is saved', async (field, value) => {
    const poster = await signIn(server);
    const { status, body } = await poster.post('/requests', { ...mirror, [field]: value });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    expect((await poster.get('/requests/mine')).body.items).toEqual([]);
});

test('a repeated clientId gives the first request, and is private to its customer', async () => {
    const clientId = randomUUID();
    const copies = await Promise.all(Array.from({ length: 10 }, () => postRequest(customer, { clientId })));
    expect(new Set(idsOf(copies)).size).toBe(1);
    expect(await postRequest(customer, { clientId, partName: 'Bonnet' })).toEqual(copies[0]);
    expect((await postRequest(merchant, { clientId })).id).not.toBe(copies[0].id);
});

test('my requests come newest first, in pages, with expiry applied', async () => {
    const poster = await signIn(server);
    const [old, second, third] = [await postRequest(poster), await postRequest(poster), await postRequest(poster)];
    await ageRequest(server, old, 15);
    const first = await succeeded(poster.get('/requests/mine?limit=2'));
    expect(first.items).toEqual([third, second]);
    expect(await succeeded(poster.get(`/requests/mine?cursor=${first.nextCursor}`))).toMatchObject({
        items: [{ id: old.id, status: 'expired' }],
        nextCursor: null
    });
});

test.each([
    ['Mona Adel Fahmy', 'Mona'],
    ['عبد الله حسن', 'عبد الله'],
    ['Abd El Rahman Ali', 'Abd El Rahman'],
    ['امير سعيد', 'امير'],
    ['', '']
])('of "%s" a merchant learns "%s" and no phone', async (name, shown) => {
    await succeeded(customer.patch('/me', { name }));
    const detail = await succeeded(merchant.get(`/requests/${(await postRequest(customer)).id}`));
    expect(detail.customerName).toBe(shown);
    expect(JSON.stringify(detail)).not.toContain(customer.identifier.slice(3));
});

test("the detail holds every field, the count of offers and only the reader's own", async () => {
    const request = await postRequest(customer, { description: 'Heated\nSilver', vin: 'JTDBR32E720012345' });
    await postOffer(await newMerchant(server), request, { price: 900 });
    const read = async () => requestDetail.parse(await succeeded(merchant.get(`/requests/${request.id}`)));
    expect(await read()).toMatchObject({ ...request, offerCount: 1, myOffer: null, skipped: false });
    const offer = await postOffer(merchant, request);
    expect(await read()).toMatchObject({ offerCount: 2, myOffer: offer });
});

test('the detail follows the visibility rule, except for its customer', async () => {
    const request = await postRequest(customer);
    const readBy = async (reader) => refusalOf(await reader.get(`/requests/${request.id}`));
    const kiaShop = await newMerchant(server, { brandIds: ['kia'] });
    const pending = await newMerchant(server, { status: 'pending' });
    expect(await readBy(await signIn(server))).toEqual([404, 'not_found']);
    expect(await readBy(pending)).toEqual([403, 'merchant_pending']);
    expect(await readBy(await newMerchant(server, { status: 'suspended' }))).toEqual([403, 'merchant_suspended']);
    expect((await pending.get(`/requests/${(await postRequest(pending)).id}`)).status).toBe(200);

    await ageRequest(server, request, 15);
    expect(await readBy(merchant)).toEqual([409, 'request_unavailable']);
    expect(await readBy(kiaShop)).toEqual([404, 'not_found']);
    expect((await customer.get(`/requests/${request.id}`)).body.status).toBe('expired');
    expect(refusalOf(await merchant.get(`/requests/${randomUUID()}`))).toEqual([404, 'not_found']);
});

test('the 101st request of a day is refused, but a retry of an earlier one is not', async () => {
    const limited = await startServer({ RATE_LIMIT_FACTOR: '1' });
    try {
        const poster = await signIn(limited);
        for (let count = 0; count < 100; count++) await postRequest(poster, { clientId: `request-${count}` });
        const refused = await poster.post('/requests', mirror);
        expect(refusalOf(refused)).toEqual([429, 'rate_limited']);
        expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
        expect((await poster.post('/requests', { ...mirror, clientId: 'request-99' })).status).toBe(201);
    } finally {
        await limited.stop();
    }
});
