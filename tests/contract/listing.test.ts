import { clientOf, succeeded } from '../support/client';
import { change, decline } from '../support/deal';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { uploadPhoto } from '../support/photos';
import { startServer } from '../support/server';

let server, visitor, customer, merchant;
beforeAll(async () => {
    server = await startServer();
    [visitor, customer] = [clientOf(server), await signIn(server)];
    merchant = await newMerchant(server, { brandIds: ['toyota', 'kia', 'opel'] });
});
afterAll(() => server.stop());

const list = async (fields) => postOffer(merchant, await postRequest(customer, fields));
const bodyAt = async (path) => String((await visitor.get(path)).bytes);
const isFoundBy = async (q, { id }) => (await bodyAt(`/listings?q=${encodeURIComponent(q)}`)).includes(id);

describe('contact details in a part name', () => {
    test.each([
        ['', '01012345678'],
        ['', '٠١٠ ١٢٣٤ ٥٦٧٨'],
        ['', '+20 101 234 5678'],
        ['', '20 10 1234 5678'],
        ['', '02 2345 6789'],
        ['', 'sayed@example.com'],
        ['', '10 1234 5678'],
        ['', '122-345-6789'],
        ['واتساب على ', '١٠١٢٣٤٥٦٧٨'],
        ['تليفون: ', '1112345678'],
        ['Call me ', '15.1234.5678']
    ])('%s%s is masked and cannot be searched for', async (lead, contact) => {
        const offer = await list({ partName: `مراية ${lead}${contact} 04465-02220` });
        expect((await visitor.get(`/listings/${offer.id}`)).body.partName).toBe(`مراية ${lead}••• 04465-02220`);
        expect([await isFoundBy(contact, offer), await isFoundBy('04465-02220', offer)]).toEqual([false, true]);
    });

    test.each(['12305-37070', '1230537070', 'A 124 820 0161', 'A124 820 01 61', '11 12 7 588 412', '2015 1234 5678'])(
        'the part number %s stays, and is found',
        async (number) => {
            const offer = await list({ partName: `قاعدة ${number}` });
            expect((await visitor.get(`/listings/${offer.id}`)).body.partName).toBe(`قاعدة ${number}`);
            expect(await isFoundBy(number, offer)).toBe(true);
        }
    );
});

describe('the very next read', () => {
    async function listWithPhoto() {
        const seller = await newMerchant(server);
        const photoUrls = [await uploadPhoto(seller)];
        return { seller, offer: await postOffer(seller, await postRequest(customer), { photoUrls }) };
    }

    async function placesThatShow({ id, photoUrls: [photo] }) {
        const places = [];
        for (const path of ['/listings', '/listings?q=mirror', '/', '/parts', '/sitemap.xml'])
            if ((await bodyAt(path)).includes(id)) places.push(path);
        for (const path of [`/listings/${id}`, `/parts/${id}`, photo, `${photo}/thumbnail`])
            if ((await visitor.get(path)).status !== 404) places.push(path);
        return places;
    }

    test.each([
        ['a withdrawal', (offer, seller) => change(seller, offer, { status: 'withdrawn' })],
        ['a rejection', (offer) => decline(customer, offer)],
        ['expiry', ({ requestId }) => ageRequest(server, { id: requestId }, 15)],
        ['a suspension', (_, seller) => setShopStatus(server, seller, 'suspended')],
        ['a deletion request', (_, seller) => seller.post('/deletion-requests')]
    ])('after %s finds the listing nowhere', async (_, hide) => {
        const { seller, offer } = await listWithPhoto();
        expect(await placesThatShow(offer)).toHaveLength(9);
        await hide(offer, seller);
        expect(await placesThatShow(offer)).toEqual([]);
    });

    test('after an edit has the new price, photo and date', async () => {
        const { seller, offer } = await listWithPhoto();
        const photoUrls = [await uploadPhoto(seller)];
        const { updatedAt } = await succeeded(change(seller, offer, { price: 987, photoUrls }));
        expect((await visitor.get(`/listings/${offer.id}`)).body).toMatchObject({ price: 987, photoUrl: photoUrls[0] });
        expect(await bodyAt(`/parts/${offer.id}?lang=en`)).toContain('EGP 987');
        expect(await bodyAt('/sitemap.xml')).toContain(`${offer.id}</loc><lastmod>${updatedAt}<`);
        expect((await visitor.get(offer.photoUrls[0])).status).toBe(404);
    });
});

test('similar parts run from the same part of the same model to the same brand', async () => {
    const car = { brandId: 'kia', model: 'Cerato' };
    const shown = await list({ ...car, partName: 'Gearbox' });
    const closestFirst = [
        await list({ brandId: 'kia', model: 'سيراتو', partName: 'فتيس' }),
        await list({ ...car, partName: 'Bonnet' }),
        await list({ brandId: 'kia', model: 'Rio', partName: 'Gearbox' }),
        await list({ brandId: 'kia', model: 'Rio', partName: 'Radiator' })
    ];
    await list({ brandId: 'opel', model: 'Astra', partName: 'Gearbox' });
    const linked = (await bodyAt(`/parts/${shown.id}`)).match(/(?<=class="card listing" href="\/parts\/)[\w-]+/g);
    expect(linked).toEqual(closestFirst.map(({ id }) => id));
});
