import { rmSync } from 'node:fs';
import { succeeded } from '../support/client';
import { ageRequest, newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { runCommand, startServer, temporaryFolder } from '../support/server';

async function inConsole(settings, text) {
    const { exited, output } = runCommand(settings, ['console', text]);
    return { code: await exited, printed: output() };
}

const approval = (merchant) => `update merchants set status = 'approved' where user_id = '${merchant.id}'`;

describe('beside a running server', () => {
    let server;
    beforeAll(async () => (server = await startServer()));
    afterAll(() => server.stop());

    test('a waiting shop is listed, and approving it tells the merchant', async () => {
        const merchant = await newMerchant(server, { status: 'pending', shopName: 'محل النيل' });
        const app = await merchant.connect();
        const waiting = () => inConsole(server.settings, 'select * from admin.waiting_shops');
        expect((await waiting()).printed).toMatch(new RegExp(`${merchant.id}.*محل النيل`));

        expect(await inConsole(server.settings, approval(merchant))).toEqual({ code: 0, printed: 'UPDATE 1\n' });
        expect((await merchant.get('/requests')).status).toBe(200);
        await app.waitFor('account:changed');
        await app.waitFor('push:shown', ({ data }) => data.opens === 'feed');
        expect((await waiting()).printed).toBe('SELECT 0\n');
    });

    test('a mistake is explained, and undoes the statements before it', async () => {
        const merchant = await newMerchant(server, { status: 'pending' });
        expect(await inConsole(server.settings, `${approval(merchant)}; select * from shops`)).toEqual({
            code: 1,
            printed: 'relation "shops" does not exist\n'
        });
        expect((await merchant.get('/me')).body.merchant.status).toBe('pending');
    });

    test('the views apply expiry and count the days left for a deletion', async () => {
        const customer = await signIn(server);
        const request = await postRequest(customer);
        await postOffer(await newMerchant(server), request);
        await ageRequest(server, request, 15);
        for (const view of ['requests', 'offers'])
            expect(await server.sql(`select status from admin.${view}`)).toEqual([{ status: 'expired' }]);

        await succeeded(customer.post('/deletion-requests'));
        const deletions = () => server.sql('select signs_in_with, days_left from admin.deletions');
        expect(await deletions()).toEqual([{ signs_in_with: customer.identifier, days_left: 30 }]);
        await server.sql(`update deletion_requests set created_at = created_at - interval '31 days 2 hours'`);
        expect(await deletions()).toMatchObject([{ days_left: -1 }]);
    });
});

test('the console opens the embedded database itself when no server runs, and joins one that does', async () => {
    const settings = { DATA_DIR: temporaryFolder(), DATABASE_URL: '' };
    expect(await inConsole(settings, 'select * from users')).toMatchObject({
        code: 1,
        printed: expect.stringContaining('Start the server once')
    });
    let server = await startServer(settings);
    try {
        const merchant = await newMerchant(server, { status: 'pending' });
        await server.stop();
        expect(await inConsole(settings, approval(merchant))).toEqual({ code: 0, printed: 'UPDATE 1\n' });
        server = await startServer(settings);
        expect((await inConsole(settings, 'select status from merchants')).printed).toContain('approved');
    } finally {
        await server.stop();
        rmSync(settings.DATA_DIR, { recursive: true });
    }
});
