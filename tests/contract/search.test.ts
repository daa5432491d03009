import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { clientOf, succeeded } from '../support/client';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

const cases = readFileSync(join(__dirname, 'search-cases.tsv'), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));

let server, customer, merchant;
beforeAll(async () => {
    server = await startServer();
    customer = await signIn(server);
    merchant = await newMerchant(server);
});
afterAll(() => server.stop());

const list = async (fields, seller = merchant) => postOffer(seller, await postRequest(customer, fields));
const search = (q, more = '', caller = clientOf(server)) =>
    succeeded(caller.get(`/listings?limit=50&q=${encodeURIComponent(q)}${more}`));
const finds = async (q, { id }, more = '') => (await search(q, more)).items.some((item) => item.id === id);

const sellers = {};
test.each(cases)('%s %s %s, searched as "%s", matches: %s', async (brand, model, partName, q, matches) => {
    const brandId = brand.toLowerCase();
    const seller = (sellers[brandId] ??= await newMerchant(server, { brandIds: [brandId] }));
    expect(await finds(q, await list({ brandId, model, partName }, seller))).toBe(matches === '1');
});

test('a word is corrected, and it is said, unless a live listing holds it', async () => {
    const corrections = [{ typed: 'كبوش', used: 'كبوت' }];
    const offer = await list({ partName: 'كبوش' });
    expect(await search('كبوش')).toMatchObject({ items: [{ id: offer.id }], corrections: [] });
    const bonnet = await list({ model: 'Yaris', partName: 'كبوت' });
    expect(await finds('كبوش ياريس', bonnet)).toBe(true);
    await succeeded(merchant.patch(`/offers/${offer.id}`, { status: 'withdrawn' }));
    expect((await search('كبوش')).corrections).toEqual(corrections);
});

test('filters, a change of city, suspension and expiry show on the next read', async () => {
    const seller = await newMerchant(server);
    const offer = await list({}, seller);
    expect((await search('mirror', '', seller)).mine).toEqual([offer.id]);
    await succeeded(seller.patch('/merchant', { city: 'suez' }));
    expect(await finds('', offer, '&city=suez&brandId=toyota&condition=used_original&available')).toBe(true);
    expect(await finds('', offer, '&city=cairo')).toBe(false);
    await setShopStatus(server, seller, 'suspended');
    expect(await finds('mirror', offer)).toBe(false);
    await setShopStatus(server, seller, 'approved');
    expect(await finds('mirror', offer)).toBe(true);
    await ageRequest(server, { id: offer.requestId }, 15);
    expect(await finds('mirror', offer)).toBe(false);
});

test.each(["'):* | !", '\\', '%', '<script>', '&', 'constructor 5', 'mirror | zzzzzz', '!zzzzzz'])(
    '%s stays text, and finds nothing',
    async (q) => {
        await list({});
        expect((await search(q)).items).toEqual([]);
    }
);

test('no public reply holds a private value', async () => {
    const request = await postRequest(customer, {
        partName: 'Sunroof',
        description: 'Scratched',
        vin: 'NZE121-3012345'
    });
    const { id } = await postOffer(merchant, request, { note: 'Haggle' });
    const secrets = ['Scratched', '3012345', 'Haggle', 'Nile Auto', 'Sayed Omar', '1222333444'];
    const ids = [customer.identifier, merchant.identifier, customer.id, merchant.id, request.id];
    for (const path of ['/listings?q=sunroof', `/listings/${id}`, '/parts?q=sunroof', `/parts/${id}`]) {
        const reply = String((await clientOf(server).get(path)).bytes);
        expect(reply).toContain(id);
        for (const secret of [...secrets, ...ids]) expect(reply).not.toContain(secret);
    }
    for (const secret of secrets) expect(await finds(secret, { id })).toBe(false);
});
