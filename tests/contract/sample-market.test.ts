import { sampleAccounts } from '../../src/services/sample/sample-accounts';
import { clientOf } from '../support/client';
import { signIn } from '../support/market';
import { startServer } from '../support/server';

let server;
beforeAll(async () => (server = await startServer({ DATABASE_URL: '', SAMPLE_DATA: 'true' })));
afterAll(() => server.stop());

test('a trial has requests left to price, and public parts with photos', async () => {
    const merchant = await signIn(server, sampleAccounts.merchant);
    expect((await merchant.get('/requests?unpriced&limit=50')).body.items.length).toBeGreaterThan(25);
    const visitor = clientOf(server);
    const { items } = (await visitor.get('/listings?q=corolla+left+mirror')).body;
    expect(items).toHaveLength(4);
    expect((await visitor.get(items[0].photoUrl)).status).toBe(200);
    expect((await visitor.get(`/parts/${items[0].id}`)).status).toBe(200);
});
