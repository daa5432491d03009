import fc from 'fast-check';
import { succeeded } from '../support/client';
import { closeAllRequests, wholeFeed } from '../support/feed';
import { newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

const BRANDS = ['toyota', 'kia', 'nissan'];
const CARS = [
    { brandId: 'toyota', spellings: ['Corolla', 'كورولا'] },
    { brandId: 'toyota', spellings: ['Yaris', 'ياريس'] },
    { brandId: 'kia', spellings: ['Cerato', 'سيراتو'] },
    { brandId: 'nissan', spellings: ['Sunny', 'صني'] }
];
const PARTS = [
    { name: 'Front bumper', word: 'bumper', end: 'front' },
    { name: 'اكصدام خلفي', word: 'bumper', end: 'rear' },
    { name: 'فتيس أمامي', word: 'gearbox', end: 'front' }
];
const DAY = 24 * 3600_000;

const among = (values) => fc.constantFrom(...values);
const [car, year, script] = [among(CARS), fc.integer({ min: 2014, max: 2016 }), fc.nat(1)];
const step = (kind, fields, weight = 1) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), who: fc.nat(1), which: fc.nat(40), ...fields })
});
const steps = fc.array(
    fc.oneof(
        step('post', { car, year, script, part: among(PARTS), own: among([false, false, false, true]) }, 9),
        step('age', { daysLeft: among([-1, 1, 1, 6]) }, 3),
        step('close', {}),
        step('skip', {}, 3),
        step('restore', {}),
        step('price', {}, 3),
        step('withdraw', {}),
        step('brands', { brandIds: fc.subarray(BRANDS, { minLength: 1 }) }),
        step('status', { status: among(['approved', 'approved', 'approved', 'suspended', 'pending']) }),
        step('half', { car, year, script, section: among(['front', 'rear', 'whole']) }, 3)
    ),
    { minLength: 40, maxLength: 60 }
);
const sometimes = among([false, false, true]);
const views = fc.array(
    fc.record({
        who: fc.nat(1),
        brandId: among(['', '', '', ...BRANDS]),
        q: among(['', '', 'bumper', 'gearbox']),
        unpriced: sometimes,
        halves: sometimes,
        skipped: sometimes,
        limit: among([1, 3, 20, 50])
    }),
    { minLength: 25, maxLength: 25 }
);

// The rule, as plainly as it can be said.
const sees = (shop, request) =>
    shop.status === 'approved' &&
    shop.brandIds.includes(request.car.brandId) &&
    request.poster !== shop.client &&
    !request.closed &&
    request.expires > Date.now();

const hasHalf = (shop, request) =>
    shop.halves.some(
        (half) =>
            half.car === request.car && request.year >= half.year && ['whole', request.part.end].includes(half.section)
    );

function expectedCards(shop, requests, view) {
    const newestFirst = [...requests].sort((a, b) => b.expires - a.expires || (a.id < b.id ? 1 : -1));
    return newestFirst
        .filter((request) => sees(shop, request) && shop.skips.has(request) === view.skipped)
        .filter((request) => !view.brandId || request.car.brandId === view.brandId)
        .filter((request) => !view.q || request.part.word === view.q)
        .filter((request) => !view.unpriced || !shop.offers.has(request))
        .filter((request) => !view.halves || hasHalf(shop, request))
        .map((request) => ({ id: request.id, matchesHalf: hasHalf(shop, request), offerId: shop.offers.get(request) }));
}

let server, customer;
beforeAll(async () => {
    server = await startServer();
    customer = await signIn(server);
});
afterAll(() => server.stop());

const today = Date.now();

/** Each does one thing to both the server and the model. */
const actions = {
    post: async (shop, _, step, requests) => {
        const poster = step.own ? shop.client : customer;
        const { brandId, spellings } = step.car;
        const fields = { brandId, model: spellings[step.script], year: step.year, partName: step.part.name };
        const { id, expiresAt } = await postRequest(poster, fields);
        requests.push({ ...step, id, poster, expires: Date.parse(expiresAt) });
    },
    // Few distinct times, so that many requests share one.
    age: (_, request, { daysLeft }) => {
        request.expires = today + daysLeft * DAY;
        return server.sql('update part_requests set expires_at = $1 where id = $2', [
            new Date(request.expires),
            request.id
        ]);
    },
    close: (_, request) => {
        request.closed = true;
        return server.sql(`update part_requests set status = 'closed' where id = $1`, [request.id]);
    },
    skip: async (shop, request) => {
        expect((await shop.client.put(`/requests/${request.id}/skip`)).status === 200).toBe(sees(shop, request));
        if (sees(shop, request)) shop.skips.add(request);
    },
    restore: async (shop, _, { which }) => {
        const request = [...shop.skips][which % shop.skips.size];
        if (!request || !sees(shop, request)) return;
        await succeeded(shop.client.delete(`/requests/${request.id}/skip`));
        shop.skips.delete(request);
    },
    price: async (shop, request) => {
        const offer = await postOffer(shop.client, request).catch(() => undefined);
        expect(offer !== undefined).toBe(sees(shop, request));
        if (offer) shop.offers.set(request, offer.id);
    },
    withdraw: async (shop, _, { which }) => {
        const [request, offerId] = [...shop.offers][which % shop.offers.size] ?? [];
        if (!request || !sees(shop, request)) return;
        await succeeded(shop.client.patch(`/offers/${offerId}`, { status: 'withdrawn' }));
        shop.offers.delete(request);
    },
    brands: (shop, _, { brandIds }) =>
        succeeded(shop.client.patch('/merchant', { brandIds: (shop.brandIds = brandIds) })),
    status: (shop, _, { status }) => setShopStatus(server, shop.client, (shop.status = status)),
    half: (shop, _, step) => {
        shop.halves.push(step);
        const halves = shop.halves.map(({ car, script, year, section }) => ({
            brandId: car.brandId,
            model: car.spellings[script],
            yearFrom: year,
            yearTo: 2016,
            section
        }));
        return succeeded(shop.client.patch('/merchant', { halves }));
    }
};

async function newShop() {
    const client = await newMerchant(server, { brandIds: BRANDS });
    return { client, status: 'approved', brandIds: BRANDS, halves: [], skips: new Set(), offers: new Map() };
}

test('after any history, every view of the feed is what a plain model of the rule gives', async () => {
    let cardsCompared = 0;
    const property = fc.asyncProperty(steps, views, async (history, looks) => {
        await closeAllRequests(server);
        const [shops, requests] = [[await newShop(), await newShop()], []];
        for (const step of history) {
            const request = requests[step.which % requests.length];
            if (request || step.kind === 'post') await actions[step.kind](shops[step.who], request, step, requests);
        }
        for (const { who, ...view } of looks) {
            const shop = shops[who];
            if (shop.status !== 'approved') {
                expect((await shop.client.get('/requests')).status).toBe(403);
                continue;
            }
            const cards = (await wholeFeed(shop.client, view)).map(({ id, matchesHalf, myOffer }) => ({
                id,
                matchesHalf,
                offerId: myOffer?.id
            }));
            // Skipped requests come in the order of skipping, which has a test of its own.
            const comparable = (list) => (view.skipped ? list.sort((a, b) => (a.id < b.id ? 1 : -1)) : list);
            expect(comparable(cards)).toEqual(comparable(expectedCards(shop, requests, view)));
            cardsCompared += cards.length;
        }
    });
    await fc.assert(property, { seed: 20270106, numRuns: 15, endOnFailure: true });
    expect(cardsCompared).toBeGreaterThan(300);
});
