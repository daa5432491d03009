import fc from 'fast-check';
import { describeOfferEvent } from '@contract/offer-events';
import { offerMoves } from '@contract/offer-moves';
import { offerEvent } from '@contract/records/chat';
import { conditions, offerStatuses } from '@contract/records/offer';
import { ageRequest, newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer } from '../support/server';

// Plain SQL only: what the database holds to when no server code stands in between.
let server, merchant, rival, customer;

beforeAll(async () => {
    server = await startServer();
    [merchant, rival, customer] = await Promise.all([newMerchant(server), newMerchant(server), signIn(server)]);
});
afterAll(() => server.stop());

const CHECK_VIOLATION = { code: '23514' };
const set = (offer, assignment) => server.sql(`update offers set ${assignment} where id = $1`, [offer.id]);
const insertOffer = (requestId, by, status = 'sent') =>
    server.sql(`insert into offers (request_id, merchant_id, price, condition, status) values ($1, $2, 9, 'new', $3)`, [
        requestId,
        by.id,
        status
    ]);

async function offerIn(status, by = merchant) {
    const offer = await postOffer(by, await postRequest(customer), { note: 'Ask for Sayed' });
    if (status === 'sold' || status === 'not_sold') await set(offer, `status = 'accepted'`);
    if (status === 'expired') await ageRequest(server, { id: offer.requestId }, 15);
    else await set(offer, `status = '${status}'`);
    return offer;
}

test.each(offerStatuses)('from %s it allows just the moves of the transition table', async (from) => {
    const allowed = [];
    for (const to of offerStatuses) {
        await set(await offerIn(from), to === from ? 'price = 77' : `status = '${to}'`).then(
            () => allowed.push(to),
            (error) => expect(error).toMatchObject(CHECK_VIOLATION)
        );
    }
    const inTable = offerStatuses.filter((to) => offerMoves.some((move) => move.from === from && move.to === to));
    // An expired offer is stored as sent, so setting that again changes nothing.
    expect(allowed).toEqual(from === 'expired' ? ['sent'] : inTable);
});

test('it refuses a second active offer and a second accepted one', async () => {
    const offer = await offerIn('sent');
    await expect(insertOffer(offer.requestId, merchant)).rejects.toMatchObject({ constraint: 'offers_one_active' });

    await insertOffer(offer.requestId, rival);
    await expect(
        server.sql(`update offers set status = 'accepted' where request_id = $1`, [offer.requestId])
    ).rejects.toMatchObject({ constraint: 'offers_one_accepted' });
});

test('an offer starts as sent, on an open request', async () => {
    await expect(insertOffer((await postRequest(customer)).id, rival, 'sold')).rejects.toMatchObject(CHECK_VIOLATION);
    for (const status of ['accepted', 'expired']) {
        await expect(insertOffer((await offerIn(status)).requestId, rival)).rejects.toMatchObject(CHECK_VIOLATION);
    }
});

test('an offer keeps its merchant and version, and its terms while it changes status', async () => {
    const offer = await offerIn('sent');
    for (const assignment of [`merchant_id = '${rival.id}'`, 'version = 7', `status = 'accepted', price = 5`]) {
        await expect(set(offer, assignment)).rejects.toMatchObject(CHECK_VIOLATION);
    }
});

test("only erasure clears a sold offer's note, and adds no event", async () => {
    const leaving = await newMerchant(server);
    const offer = await offerIn('sold', leaving);
    await expect(set(offer, 'note = null')).rejects.toMatchObject(CHECK_VIOLATION);

    await server.sql('update users set erased_at = now() where id = $1', [leaving.id]);
    await expect(set(offer, 'note = null, price = 5')).rejects.toMatchObject(CHECK_VIOLATION);
    await set(offer, 'note = null');
    expect(await server.sql('select from messages where conversation_id = $1', [offer.conversationId])).toHaveLength(3);
});

test("an event's stored text is the contract's English", async () => {
    const events = fc.sample(
        fc.record({
            type: fc.constantFrom(...offerEvent.shape.type.options),
            price: fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 1e7 }), fc.constant(1e7)),
            condition: fc.constantFrom(...conditions),
            warrantyDays: fc.oneof(fc.constantFrom(null, 0, 1), fc.integer({ min: 0, max: 365 }))
        }),
        { seed: 4, numRuns: 500 }
    );
    const rows = await server.sql(
        `select offer_event_text(event ->> 'type', jsonb_populate_record(null::offers,
            event || jsonb_build_object('warranty_days', event -> 'warrantyDays'))) as text
        from jsonb_array_elements($1) event`,
        [JSON.stringify(events)]
    );
    expect(rows.map(({ text }) => text)).toEqual(events.map((event) => describeOfferEvent(event, 'en')));
});
