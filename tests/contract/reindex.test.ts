import { rmSync } from 'node:fs';
import { clientOf } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer, temporaryFolder } from '../support/server';
import { eventually } from '../support/wait';

test('a new edition of the vocabulary re-indexes stored requests and listings', async () => {
    const DATA_DIR = temporaryFolder();
    const earlier = await startServer({ DATA_DIR });
    const offer = await postOffer(await newMerchant(earlier), await postRequest(await signIn(earlier)));
    await earlier.sql(`update part_requests set search = '', model_key = ''`);
    await earlier.sql(`update search_index set edition = 'earlier'`);
    const found = async (server) => (await clientOf(server).get('/listings?q=mirror')).body.items[0]?.id;
    expect(await found(earlier)).toBeUndefined();
    await earlier.stop();

    const server = await startServer(earlier.settings);
    try {
        expect(await eventually(() => found(server))).toBe(offer.id);
        expect(await server.sql(`select from part_requests where model_key = ''`)).toEqual([]);
    } finally {
        await server.stop();
        rmSync(DATA_DIR, { recursive: true });
    }
});
