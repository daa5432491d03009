import { request as send } from 'undici';
import { feedItem } from '@contract/records/request';
import { succeeded } from '../support/client';
import { closeAllRequests, corollaHalf, feedIds, idsOf, wholeFeed } from '../support/feed';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

let server, customer, merchant;
beforeAll(async () => {
    server = await startServer();
    customer = await signIn(server);
});
beforeEach(async () => {
    await closeAllRequests(server);
    merchant = await newMerchant(server, { brandIds: ['toyota', 'hyundai'] });
});
afterAll(() => server.stop());

const post = (fields) => postRequest(customer, fields);
const skip = (request) => merchant.put(`/requests/${request.id}/skip`);

describe('the rule', () => {
    test("he sees the open requests of his brands, newest first, but not another brand's or his own", async () => {
        expect((await merchant.get('/requests')).body).toEqual({ items: [], nextCursor: null });
        const [toyota, , hyundai] = [await post(), await post({ brandId: 'kia' }), await post({ brandId: 'hyundai' })];
        await postRequest(merchant);
        await ageRequest(server, await post(), 15);
        const cards = await wholeFeed(merchant);
        expect(idsOf(cards)).toEqual([hyundai.id, toyota.id]);
        expect(cards[1]).toEqual(feedItem.parse({ ...toyota, thumbnailUrl: null, matchesHalf: false, myOffer: null }));
        expect(await feedIds(merchant, { brandId: 'toyota' })).toEqual([toyota.id]);
        expect(await feedIds(merchant, { brandId: 'kia' })).toEqual([]);
    });

    test('a change of brands or status holds on the next call', async () => {
        const [, kia] = [await post(), await post({ brandId: 'kia' })];
        await succeeded(merchant.patch('/merchant', { brandIds: ['kia'] }));
        expect(await feedIds(merchant)).toEqual([kia.id]);
        for (const status of ['suspended', 'pending']) {
            await setShopStatus(server, merchant, status);
            expect(await merchant.get('/requests')).toMatchObject({
                status: 403,
                body: { error: { code: `merchant_${status}` } }
            });
        }
    });

    test('"not yet priced by me" minds only the offers that he still holds', async () => {
        const [held, withdrawn, rivals] = [await post(), await post(), await post()];
        const { id } = await postOffer(merchant, held);
        await succeeded(
            merchant.patch(`/offers/${(await postOffer(merchant, withdrawn)).id}`, { status: 'withdrawn' })
        );
        await postOffer(await newMerchant(server), rivals);
        expect(await feedIds(merchant, { unpriced: '' })).toEqual([rivals.id, withdrawn.id]);
        expect((await wholeFeed(merchant)).map(({ myOffer }) => myOffer)).toEqual([
            null,
            null,
            { id, price: 1250, status: 'sent' }
        ]);
    });
});

describe('paging', () => {
    test.each([{}, { q: 'mirror' }, { halves: true }])(
        'neither skips nor repeats while requests arrive and share a time: %j',
        async (filter) => {
            await succeeded(
                merchant.patch('/merchant', { halves: [corollaHalf(), corollaHalf({ section: 'front' })] })
            );
            const requests = await Promise.all(Array.from({ length: 30 }, () => post()));
            await server.sql(`update part_requests set expires_at = now() + get_byte(uuid_send(id), 15) % 3 * interval '2 days'
                + interval '1 day' where status = 'open'`);
            const seen = idsOf(await wholeFeed(merchant, { ...filter, limit: 4 }, post));
            expect(seen.sort()).toEqual(idsOf(requests).sort());
        }
    );

    test('a page holds 20 unless asked for up to 50', async () => {
        await Promise.all(Array.from({ length: 51 }, () => post()));
        for (const [query, length] of [
            ['', 20],
            ['limit=21', 21],
            ['limit=50', 50]
        ]) {
            const { items, nextCursor } = await succeeded(merchant.get(`/requests?${query}`));
            expect([items.length, nextCursor]).toEqual([length, expect.any(String)]);
        }
    });

    test.each(['limit=51', 'limit=0', 'cursor=broken', 'unpriced=perhaps', `q=${'x'.repeat(201)}`])(
        '%.20s is refused by name',
        async (query) => {
            const { status, body } = await merchant.get(`/requests?${query}`);
            expect([status, Object.keys(body.error.fields)]).toEqual([400, [query.split('=')[0]]]);
        }
    );

    test('a page of 20 different cards, each with a photo and his offer, is within 2.5 KB compressed', async () => {
        const parts = [
            'فانوس أمامي',
            'مراية كهربا',
            'اكصدام خلفي',
            'كمبروسر تكييف',
            'Rear door glass',
            'طرمبة بنزين',
            'علبة دركسيون'
        ];
        const models = ['كورولا', 'Yaris', 'فورتشنر', 'Land Cruiser', 'هايلكس', 'أفانزا'];
        for (let count = 0; count < 21; count++) {
            const partName = `${parts[count % 7]} ${['يمين', 'شمال', 'استيراد'][count % 3]}`;
            const city = ['cairo', 'giza', 'alexandria', 'mansoura', 'asyut'][count % 5];
            await postOffer(merchant, await post({ model: models[count % 6], year: 2000 + count, partName, city }), {
                price: 450 + count * 175
            });
        }
        await server.sql(`
            update part_requests set photo_urls = array['/media/' || gen_random_uuid()],
                (created_at, expires_at) = (select created_at - age, expires_at - age from (select random() * interval '1 day' + year * interval '0' as age) drawn)
            where status = 'open'`);
        const headers = { authorization: `Bearer ${merchant.token}`, 'accept-encoding': 'gzip' };
        const reply = await send(`${server.url}/requests`, { dispatcher: server.agent, headers });
        expect(reply.headers['content-encoding']).toBe('gzip');
        expect((await reply.body.arrayBuffer()).byteLength).toBeLessThanOrEqual(2500);
        expect((await wholeFeed(merchant))[0].thumbnailUrl).toMatch(/^\/media\/.+\/thumbnail$/);
    });
});

describe('skips', () => {
    test('a skipped request leaves his feed only, can be reviewed, and comes back on undo', async () => {
        const [first, second, kept] = [await post(), await post({ partName: 'Bonnet' }), await post()];
        for (const request of [second, first, first]) await succeeded(skip(request));
        expect(await feedIds(merchant)).toEqual([kept.id]);
        expect(await feedIds(await newMerchant(server))).toHaveLength(3);
        expect(await feedIds(merchant, { skipped: true, limit: 1 })).toEqual([first.id, second.id]);
        expect(await feedIds(merchant, { skipped: true, q: 'bonnet' })).toEqual([second.id]);
        expect((await merchant.get(`/requests/${first.id}`)).body.skipped).toBe(true);

        await succeeded(merchant.delete(`/requests/${first.id}/skip`));
        expect(await feedIds(merchant)).toEqual([kept.id, first.id]);
    });

    test('only a request that he sees can be skipped', async () => {
        const expired = await post();
        await ageRequest(server, expired, 15);
        const replies = [
            await skip(await post({ brandId: 'kia' })),
            await skip(await postRequest(merchant)),
            await skip(expired)
        ];
        expect(replies.map(({ status }) => status)).toEqual([404, 404, 409]);
        expect(await server.sql('select from request_skips where merchant_id = $1', [merchant.id])).toEqual([]);
    });
});

describe('halves', () => {
    test.each([
        [{}, { model: 'كورولا' }, true],
        [{ model: 'كرولا' }, { model: 'COROLLA' }, true],
        [{}, { model: 'Yaris' }, false],
        [{}, { brandId: 'hyundai' }, false],
        [{}, { year: 2016 }, true],
        [{}, { year: 2017 }, false],
        [{ section: 'rear' }, { partName: 'Front bumper' }, false],
        [{ section: 'rear' }, { partName: 'اكصدام خلفي' }, true],
        [{ section: 'rear' }, { partName: 'مكنة' }, false],
        [{ section: 'front' }, { partName: 'مكنة' }, true],
        [{ section: 'front' }, { partName: 'شنطة' }, false],
        [{ section: 'front' }, { partName: 'جنط' }, true]
    ])('a Corolla half %j and a request %j match: %s', async (half, fields, matchesHalf) => {
        await succeeded(merchant.patch('/merchant', { halves: [corollaHalf(half)] }));
        const { id } = await post(fields);
        expect(await wholeFeed(merchant)).toMatchObject([{ id, matchesHalf }]);
        expect(await feedIds(merchant, { halves: true })).toEqual(matchesHalf ? [id] : []);
        expect((await merchant.get(`/requests/${id}`)).body.matchesHalf).toBe(matchesHalf);
    });
});

describe('search', () => {
    test('finds the words of the trade in either script, within what he may see', async () => {
        const engine = await post({ model: 'كورولا', partName: 'مكنة' });
        const gearbox = await post({ brandId: 'hyundai', model: 'Elantra', partName: 'Gearbox' });
        await post({ brandId: 'kia', model: 'Cerato', partName: 'مكنة' });
        await ageRequest(server, engine, 13);
        await ageRequest(server, await post({ partName: 'مكنة' }), 14.01);
        const searches = [
            ['corolla engine', [engine]],
            ['موتور', [engine]],
            ['فتيس النترا', [gearbox]],
            ['هيونداي', [gearbox]],
            ['gearb', [gearbox]],
            ['فتيس كورولا', []],
            [`x' & !(y | \\`, []],
            ['  ', [gearbox, engine]]
        ];
        for (const [q, found] of searches) expect([q, await feedIds(merchant, { q })]).toEqual([q, idsOf(found)]);
    });
});
