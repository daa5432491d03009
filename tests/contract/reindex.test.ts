import { rmSync } from 'node:fs';
import { clientOf } from '../support/client';
import { ageRequest, newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer, temporaryFolder } from '../support/server';
import { eventually } from '../support/wait';

let DATA_DIR, server, merchant, offer;
beforeEach(async () => {
    DATA_DIR = temporaryFolder();
    server = await startServer({ DATA_DIR });
    merchant = await newMerchant(server);
    offer = await postOffer(merchant, await postRequest(await signIn(server)));
});
afterEach(async () => {
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
});

const firstFound = async (path, token) => (await clientOf(server, token).get(path)).body.items[0]?.id;

async function restart() {
    await server.stop();
    server = await startServer(server.settings);
}

test('a new edition of the vocabulary re-indexes stored requests and listings', async () => {
    await server.sql(`update part_requests set search = '', model_key = ''`);
    await server.sql(`update search_index set edition = 'earlier'`);
    expect(await firstFound('/listings?q=mirror')).toBeUndefined();
    await restart();
    expect(await eventually(() => firstFound('/listings?q=mirror'))).toBe(offer.id);
    expect(await server.sql(`select from part_requests where model_key = ''`)).toEqual([]);
});

test('expired rows leave the search indexes, and return when the request is given more time', async () => {
    await ageRequest(server, { id: offer.requestId }, 15);
    await restart();
    const retired = `select from public_listings, part_requests where state = 'hidden' and not is_searchable`;
    await eventually(async () => (await server.sql(retired)).length > 0);

    await ageRequest(server, { id: offer.requestId }, -15);
    expect(await firstFound('/listings?q=mirror')).toBe(offer.id);
    expect(await firstFound('/requests?q=mirror', merchant.token)).toBe(offer.requestId);
});
