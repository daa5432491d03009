import { succeeded } from '../support/client';
import { change, decline, refusalOf } from '../support/deal';
import { ageRequest, newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { startServer } from '../support/server';

let server, merchant, rival, customer;

beforeAll(async () => {
    server = await startServer();
    const shop = { brandIds: ['toyota', 'kia'] };
    [merchant, rival, customer] = await Promise.all([
        newMerchant(server, shop),
        newMerchant(server, shop),
        signIn(server)
    ]);
});
afterAll(() => server.stop());

const listed = async (by, part, price) => postOffer(by, await postRequest(customer, part), { price });
const guideOn = (requestId) => succeeded(merchant.get(`/requests/${requestId}/price-guide`));
const guideFor = async (part) => guideOn((await postRequest(customer, part)).id);

test('the market shows from three listings on', async () => {
    const part = { partName: 'Radiator' };
    await listed(rival, part, 900);
    await listed(rival, part, 2000);
    expect(await guideFor(part)).toEqual({ myLast: null, market: null });

    await listed(rival, part, 1000);
    expect((await guideFor(part)).market).toEqual({ low: 900, middle: 1000, high: 2000, count: 3 });
    await listed(rival, part, 1101);
    expect((await guideFor(part)).market).toEqual({ low: 900, middle: 1051, high: 2000, count: 4 });
});

test.each([
    [
        ['Left mirror', 'مراية شمال', 'left side mirror'],
        ['Right mirror', 'مراية يمين', 'Left door']
    ],
    [
        ['Front bumper', 'اكصدام امامي', 'إكصدام أمامى'],
        ['Rear bumper', 'اكصدام خلفي', 'Front bumper bracket']
    ]
])('%j are one part, in any script, and %j are others', async (same, others) => {
    const models = ['Corolla', 'كورولا', 'COROLLA'];
    for (const [index, partName] of same.entries()) {
        await listed(rival, { partName, model: models[index] }, 1000 + index);
    }
    for (const partName of others) await listed(merchant, { partName }, 7);
    await listed(merchant, { partName: same[0], model: 'Yaris' }, 7);
    await listed(merchant, { partName: same[0], brandId: 'kia', model: 'Cerato' }, 7);

    for (const partName of same) {
        expect(await guideFor({ partName })).toEqual({
            myLast: null,
            market: { low: 1000, middle: 1001, high: 1002, count: 3 }
        });
    }
});

test('no price that is hidden from the public counts', async () => {
    const part = { partName: 'Alternator' };
    for (const price of [500, 600, 700]) await listed(rival, part, price);
    const suspended = await newMerchant(server);
    await listed(suspended, part, 1);
    await setShopStatus(server, suspended, 'suspended');
    await change(rival, await listed(rival, part, 2), { status: 'withdrawn' });
    await decline(customer, await listed(rival, part, 3));
    await ageRequest(server, { id: (await listed(rival, part, 4)).requestId }, 15);

    expect((await guideFor(part)).market).toEqual({ low: 500, middle: 600, high: 700, count: 3 });
});

test('his last price counts whatever became of it, but the offer that he is editing does not', async () => {
    const part = { partName: 'Gearbox' };
    for (const price of [8000, 9000]) await listed(rival, part, price);
    await listed(merchant, part, 7000);
    const last = await listed(merchant, part, 7500);
    await decline(customer, last);
    const editing = await listed(merchant, part, 75);

    expect(await guideOn(editing.requestId)).toEqual({
        myLast: { price: 7500, at: last.createdAt },
        market: { low: 7000, middle: 8000, high: 9000, count: 3 }
    });
});

test('there is no guide for a request outside his brands', async () => {
    const { id } = await postRequest(customer, { brandId: 'fiat' });
    expect(await refusalOf(merchant.get(`/requests/${id}/price-guide`))).toEqual([404, 'not_found']);
});
