import { setTimeout as sleep } from 'node:timers/promises';
import { isQuietInCairo } from '../../src/services/feed/quiet-hours';
import { succeeded } from '../support/client';
import { corollaHalf, idsOf, wholeFeed } from '../support/feed';
import { newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';
import { eventually } from '../support/wait';

let server, customer;
beforeAll(async () => {
    server = await startServer();
    customer = await signIn(server);
});
afterAll(() => server.stop());

const post = (fields) => postRequest(customer, fields);

/** Makes every change of brands or status old, so that from now on only the rooms decide who hears. */
const letChangesAge = () => server.sql(`update merchants set access_changed_at = now() - interval '1 hour'`);

async function listening(shop = {}) {
    const merchant = await newMerchant(server, shop);
    await letChangesAge();
    const live = await merchant.connect();
    const hears = (request) => live.waitFor('request:new', ({ id }) => id === request.id);
    return { ...merchant, ...live, hears, heardIds: () => idsOf(live.heard('request:new')) };
}

test('a new request reaches the merchants of its brand, once each, as the card of their own feed', async () => {
    const plain = await listening();
    const withHalf = await listening({ halves: [corollaHalf(), corollaHalf({ section: 'front' })] });
    const kiaShop = await listening({ brandIds: ['kia'], halves: [corollaHalf()] });
    const pending = await listening({ status: 'pending', halves: [corollaHalf()] });
    const poster = await listening({ halves: [corollaHalf()] });

    const request = await postRequest(poster);
    for (const [merchant, matchesHalf] of [
        [plain, false],
        [withHalf, true]
    ]) {
        const card = await merchant.hears(request);
        expect(card).toEqual((await wholeFeed(merchant))[0]);
        expect(card.matchesHalf).toBe(matchesHalf);
    }

    // Events keep their order, so whoever has heard a later one has heard all that he will of the first.
    const [later, kia] = [await post({ model: 'Yaris' }), await post({ brandId: 'kia' })];
    await Promise.all([plain.hears(later), withHalf.hears(later), poster.hears(later), kiaShop.hears(kia)]);
    expect([plain, withHalf, poster, kiaShop, pending].map(({ heardIds }) => heardIds())).toEqual([
        [request.id, later.id],
        [request.id, later.id],
        [later.id],
        [kia.id],
        []
    ]);
});

test('a change of brands holds on an open socket from the very next request, and lasts', async () => {
    const merchant = await listening();
    await succeeded(merchant.patch('/merchant', { brandIds: ['kia'] }));
    const [, atOnce] = [await post(), await post({ brandId: 'kia' })];
    await merchant.hears(atOnce);
    await merchant.waitFor('account:changed');

    const afterwards = await eventually(async () => {
        await server.sql('update merchants set access_changed_at = now() where user_id = $1', [merchant.id]);
        await sleep(1200);
        await letChangesAge();
        const [toyota, kia] = [await post(), await post({ brandId: 'kia' })];
        await eventually(() => merchant.heardIds().includes(kia.id), 1000);
        return { toyota, kia };
    });
    expect(merchant.heardIds()[0]).toBe(atOnce.id);
    expect(merchant.heardIds()).not.toContain(afterwards.toyota.id);
});

test('approval and suspension in the console hold at once, and the app is told', async () => {
    const [merchant, witness] = [await listening({ status: 'pending' }), await listening()];
    const heardAfter = async (status) => {
        await setShopStatus(server, merchant, status);
        const request = await post();
        await witness.hears(request);
        return request;
    };
    const [first, , third] = [
        await heardAfter('approved'),
        await heardAfter('suspended'),
        await heardAfter('approved')
    ];
    await merchant.hears(third);
    expect(merchant.heardIds()).toEqual([first.id, third.id]);
    await eventually(() => merchant.heard('account:changed').length === 3);
});

test('approval in the console sends a push', async () => {
    const merchant = await listening({ status: 'pending' });
    await setShopStatus(server, merchant, 'approved');
    expect((await merchant.waitFor('push:shown')).data).toEqual({ opens: 'feed' });
});

test('a taken request is gone, and on reopening is new to all but those who skipped it', async () => {
    const [winner, rival, skipper] = [await listening(), await listening(), await listening()];
    const request = await post();
    await skipper.hears(request);
    await succeeded(skipper.put(`/requests/${request.id}/skip`));
    const offer = await postOffer(winner, request);
    await succeeded(customer.post(`/offers/${offer.id}/accept`, { version: 1 }));
    await rival.waitFor('request:gone', ({ id }) => id === request.id);

    await succeeded(winner.patch(`/offers/${offer.id}`, { status: 'not_sold' }));
    await eventually(() => rival.heardIds().length === 2);
    const later = await post();
    await skipper.hears(later);
    expect(skipper.heardIds()).toEqual([request.id, later.id]);
});

test('the running server pushes a new request by day, and holds it by night', async () => {
    const merchant = await listening({ brandIds: ['volvo'] });
    const request = await post({ brandId: 'volvo' });
    const isHeld = async () =>
        isQuietInCairo(new Date()) &&
        (await server.sql('select from feed_digests where merchant_id = $1 and waiting_since > 0', [merchant.id]))
            .length === 1;
    const isPushed = () => merchant.heard('push:shown').some(({ data }) => data.requestId === request.id);
    await eventually(async () => isPushed() || (await isHeld()));
});
