import { randomUUID } from 'node:crypto';
import { thumbnailOf } from '@contract/media';
import { clientOf, succeeded } from '../support/client';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { uploadPhoto } from '../support/photos';
import { startServer } from '../support/server';

let server, people;
beforeAll(async () => {
    server = await startServer();
    people = {
        customer: await signIn(server),
        merchant: await newMerchant(server),
        rival: await newMerchant(server),
        otherBrand: await newMerchant(server, { brandIds: ['kia'] }),
        pending: await newMerchant(server, { status: 'pending' }),
        stranger: await signIn(server),
        visitor: clientOf(server)
    };
});
afterAll(() => server.stop());

async function whoSees(url) {
    const names = [];
    for (const [name, person] of Object.entries(people)) {
        const [full, thumbnail] = await Promise.all([person.get(url), person.get(thumbnailOf(url))]);
        expect([200, 404]).toContain(full.status);
        expect(thumbnail.status).toBe(full.status);
        if (full.status === 200) names.push(name);
    }
    return names;
}

test('an unattached photo is its owner’s alone, and nobody else can attach it', async () => {
    const url = await uploadPhoto(people.customer);
    const offer = { requestId: (await postRequest(people.customer)).id, price: 900, condition: 'new' };
    for (const photo of [url, `/media/${randomUUID()}`])
        expect((await people.merchant.post('/offers', { ...offer, photoUrls: [photo] })).status).toBe(400);
    await expect(postRequest(people.stranger, { photoUrls: [url] })).rejects.toThrow('photoUrls');
    expect(await whoSees(url)).toEqual(['customer']);
});

test('a request’s photo is seen by the merchants who see the request, for as long as they do', async () => {
    const url = await uploadPhoto(people.customer);
    const request = await postRequest(people.customer, { photoUrls: [url] });
    expect(await whoSees(url)).toEqual(['customer', 'merchant', 'rival']);
    await setShopStatus(server, people.rival, 'suspended');
    expect(await whoSees(url)).toEqual(['customer', 'merchant']);
    await setShopStatus(server, people.rival, 'approved');
    await ageRequest(server, request, 15);
    expect(await whoSees(url)).toEqual(['customer']);
});

test('only an offer’s first photo is public, and only while its listing is live', async () => {
    const { customer, merchant } = people;
    const [first, second] = [await uploadPhoto(merchant), await uploadPhoto(merchant)];
    const request = await postRequest(customer);
    const offer = await postOffer(merchant, request, { photoUrls: [first, second] });
    expect(await whoSees(first)).toEqual(Object.keys(people));
    expect(await whoSees(second)).toEqual(['customer', 'merchant']);

    await succeeded(merchant.patch(`/offers/${offer.id}`, { photoUrls: [second] }));
    expect(await whoSees(first)).toEqual(['merchant']);
    expect(await whoSees(second)).toEqual(Object.keys(people));
    await ageRequest(server, request, 15);
    expect(await whoSees(second)).toEqual(['customer', 'merchant']);
});

test('a chat image is seen by the two sides', async () => {
    const { customer, merchant } = people;
    const { conversationId } = await postOffer(merchant, await postRequest(customer));
    const imageUrl = await uploadPhoto(customer);
    const { socket } = await customer.connect();
    await socket.emitWithAck('message:send', { conversationId, clientId: 'a', kind: 'image', imageUrl });
    expect(await whoSees(imageUrl)).toEqual(['customer', 'merchant']);
});

test('a cached photo is confirmed by its ETag, but only for someone who may still see it', async () => {
    const { customer, merchant, visitor } = people;
    const url = await uploadPhoto(merchant);
    const offer = await postOffer(merchant, await postRequest(customer), { photoUrls: [url] });
    const { headers } = await visitor.get(url);
    expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'private, no-cache'
    });
    const cached = { 'if-none-match': headers.get('etag') };
    expect(await visitor.get(url, cached)).toMatchObject({ status: 304, body: '' });
    expect((await visitor.get(thumbnailOf(url), cached)).status).toBe(200);

    await succeeded(merchant.patch(`/offers/${offer.id}`, { status: 'withdrawn' }));
    expect((await visitor.get(url, cached)).status).toBe(404);
});

test('a dead token is told to renew, and an address that is no photo is a 404', async () => {
    expect((await clientOf(server, 'expired').get(await uploadPhoto(people.customer))).status).toBe(401);
    for (const path of ['/media/..%2Fsecrets', `/media/${randomUUID()}`])
        expect((await people.customer.get(path)).status).toBe(404);
});
