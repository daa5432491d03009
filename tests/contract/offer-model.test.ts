import fc from 'fast-check';
import { offerStatuses } from '@contract/records/offer';
import { clientOf, succeeded } from '../support/client';
import { accept, change, decline, everyItem, recordQueuedPushes, threadOf } from '../support/deal';
import { ageRequest, newMerchant, postRequest, setShopStatus, signIn } from '../support/market';
import { RequestModel } from '../support/offer-model';
import { startServer } from '../support/server';

const SEED = Number(process.env.MODEL_SEED ?? 20270106);
const RUNS = Number(process.env.MODEL_RUNS ?? 30);
const merchantNames = ['first', 'second', 'third'];

const merchant = fc.constantFrom(...merchantNames);
const price = fc.constantFrom(900, 1250, 10_000_000);
// An offer is picked by counting back from the newest, so that most picks meet one that can still move.
const back = fc.constantFrom(0, 0, 0, 1, 1, 2, 3);
const step = (weight, action, fields = {}) => ({
    weight,
    arbitrary: fc.record({ action: fc.constant(action), ...fields })
});
const steps = fc.array(
    fc.oneof(
        step(20, 'price', { merchant, price, clientId: fc.constantFrom(undefined, undefined, 'a', 'b', 'c') }),
        step(5, 'edit', { back, price }),
        step(10, 'mark', { back, status: fc.constantFrom('withdrawn', 'not_sold', 'not_sold', 'sold') }),
        step(9, 'accept', { back, isStale: fc.constantFrom(false, false, false, true) }),
        step(8, 'decline', { back }),
        step(3, 'setStanding', { merchant, status: fc.constantFrom('suspended', 'approved') }),
        step(1, 'close'),
        step(1, 'age')
    ),
    { minLength: 1, maxLength: 40, size: 'max' }
);

let server, pushesOf, people, request;

beforeAll(async () => {
    server = await startServer();
    pushesOf = await recordQueuedPushes(server);
});
afterAll(() => server.stop());

const perform = {
    price: ({ merchant, price, clientId }) =>
        people[merchant].post('/offers', { requestId: request.id, price, condition: 'new', clientId }),
    edit: ({ offer, price }) => change(people[offer.merchant], offer, { price }),
    mark: ({ offer, status }) => change(people[offer.merchant], offer, { status }),
    accept: ({ offer, isStale }) => accept(people.customer, { ...offer, version: offer.version - Number(isStale) }),
    decline: ({ offer }) => decline(people.customer, offer),
    close: () => people.customer.post(`/requests/${request.id}/close`),
    age: () => ageRequest(server, request, 15),
    setStanding: ({ merchant, status }) => setShopStatus(server, people[merchant], status)
};

async function expectOffersToMatch(model) {
    const [shown, received, listings] = await Promise.all([
        succeeded(people.customer.get(`/requests/${request.id}`)),
        everyItem(people.customer, `/requests/${request.id}/offers`),
        server.sql('select id, price, availability from live_listings where id = any ($1) order by created_at, id', [
            model.offers.map(({ id }) => id)
        ])
    ]);
    expect(shown).toMatchObject({ status: model.status, offerCount: model.offers.length });
    expect(received.reverse()).toMatchObject(
        model.offers.map(({ id, price, version, stored }) => ({
            id,
            price,
            version,
            status: model.statusOf({ stored })
        }))
    );
    expect(listings).toEqual(
        model.offers
            .map((offer) => ({ id: offer.id, price: offer.price, availability: model.availabilityOf(offer) }))
            .filter(({ availability }) => availability)
    );
}

async function expectHistoryToMatch(model) {
    for (const [name, person] of Object.entries(people))
        expect(await pushesOf(person)).toEqual(model.pushes[name] ?? []);
    for (const offer of model.offers) {
        expect((await clientOf(server).get(`/listings/${offer.id}`)).body.availability).toBe(
            model.availabilityOf(offer)
        );
    }
    for (const [name, events] of Object.entries(model.threads)) {
        const [thread, ...others] = await everyItem(people[name], '/conversations');
        expect(others).toEqual([]);
        expect(await threadOf(people[name], thread.id)).toMatchObject(
            events.map((event, index) => ({ seq: index + 1, event }))
        );
        expect(thread.unreadMerchant + thread.unreadCustomer).toBe(events.length);
        const his = model.offers.filter((offer) => offer.merchant === name).map((offer) => model.statusOf(offer));
        expect(await succeeded(people[name].get('/offers/mine/counts'))).toEqual(
            Object.fromEntries(offerStatuses.map((status) => [status, his.filter((each) => each === status).length]))
        );
    }
}

test('random sequences of actions leave offers, request, listings, threads and pushes as the model says', async () => {
    const statusesMet = new Set();
    const play = async (sequence) => {
        people = { customer: await signIn(server) };
        for (const name of merchantNames) people[name] = await newMerchant(server);
        request = await postRequest(people.customer);
        const model = new RequestModel();

        for (const { action, back, ...fields } of sequence) {
            if (back !== undefined) {
                if (model.offers.length === 0) continue;
                fields.offer = model.offers.at(-1 - (back % model.offers.length));
            }
            const reply = await perform[action](fields);
            expect([action, reply.status]).toEqual([action, model[action](fields)]);
            if (reply.status === 201) model.offers.at(-1).id = reply.body.id;
            await expectOffersToMatch(model);
            for (const offer of model.offers) statusesMet.add(model.statusOf(offer));
        }
        await expectHistoryToMatch(model);
    };
    await fc.assert(fc.asyncProperty(steps, play), { seed: SEED, numRuns: RUNS });

    expect(statusesMet).toEqual(new Set(offerStatuses));
}, 600_000);
