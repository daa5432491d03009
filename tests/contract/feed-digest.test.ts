import { setTimeout as sleep } from 'node:timers/promises';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { queueDueDigests } from '../../src/services/feed/feed-digest.service';
import { succeeded } from '../support/client';
import { corollaHalf } from '../support/feed';
import { newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../support/market';
import { describeWith } from '../support/needs';
import { startPostgres } from '../support/postgres';
import { startServer } from '../support/server';

// The test holds the digest's lock on a connection of its own, so it stands in for the one server that sends,
// with a clock that it sets. The real server takes the calls, and must keep out.
describeWith('initdb')('the push for new requests', () => {
    let postgres, server, db, customer, merchant;
    beforeAll(async () => {
        if (!process.env.TEST_POSTGRES_URL) postgres = await startPostgres();
        server = await startServer(postgres && { DATABASE_URL: postgres.url });
        const pool = new pg.Pool({ connectionString: server.settings.DATABASE_URL, max: 1, idleTimeoutMillis: 0 });
        db = new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
        await sql`select pg_advisory_lock(hashtext('feed digest'))`.execute(db);
        customer = await signIn(server);
    });
    beforeEach(async () => {
        await pushesAt('01T12:00');
        merchant = await newMerchant(server, { halves: [corollaHalf({ model: 'Yaris' })] });
    });
    afterAll(async () => {
        await db.destroy();
        await server.stop();
        postgres?.remove();
    });

    const post = (fields) => postRequest(customer, fields);

    /** `time` is a day of January and a time in Cairo. */
    async function pushesAt(time, add = undefined) {
        const queued = [];
        const jobs = { add: add ?? ((_tx, _queue, pushes) => queued.push(...pushes)) };
        await queueDueDigests({ db, jobs }, new Date(`2027-01-${time}+02:00`));
        return queued;
    }
    const countsAt = async (time) =>
        (await pushesAt(time)).filter(({ userId }) => userId === merchant.id).map(({ count }) => count);

    test('the first goes at once, and the rest wait 15 minutes for one push with their count', async () => {
        await post();
        expect(await countsAt('10T10:00')).toEqual([1]);
        await post();
        expect(await countsAt('10T10:01')).toEqual([]);
        const [, newest] = [await post({ brandId: 'kia' }), await post()];
        expect(await countsAt('10T10:14:59')).toEqual([]);
        expect(await pushesAt('10T10:15')).toContainEqual({
            kind: 'new_requests',
            userId: merchant.id,
            requestId: newest.id,
            count: 2
        });
        expect(await countsAt('10T11:00')).toEqual([]);
    });

    test('a request for one of his halves is not held by the 15 minutes', async () => {
        await post();
        expect(await countsAt('10T10:00')).toEqual([1]);
        await post();
        expect(await countsAt('10T10:01')).toEqual([]);
        await post({ model: 'Yaris' });
        expect(await countsAt('10T10:02')).toEqual([2]);
        await post();
        expect(await countsAt('10T10:16')).toEqual([]);
    });

    test('those of the night, halves too, are held for one push at 08:00', async () => {
        for (const [time, model] of [
            ['10T23:00', 'Corolla'],
            ['11T03:00', 'Yaris'],
            ['11T07:59:59', 'Corolla']
        ]) {
            await post({ model });
            expect(await countsAt(time)).toEqual([]);
        }
        expect(await countsAt('11T08:00')).toEqual([3]);
    });

    test('the count leaves out his own, and those closed, skipped or priced meanwhile', async () => {
        const [closed, skipped, priced] = [
            await post(),
            await post(),
            await post(),
            await post(),
            await postRequest(merchant)
        ];
        await pushesAt('11T02:00');
        await succeeded(customer.post(`/requests/${closed.id}/close`));
        await succeeded(merchant.put(`/requests/${skipped.id}/skip`));
        await postOffer(merchant, priced);
        expect(await countsAt('11T08:00')).toEqual([1]);
    });

    test('a push with nothing to tell is not sent, and does not start the 15 minutes', async () => {
        await postRequest(merchant);
        expect(await countsAt('10T10:00')).toEqual([]);
        await post();
        expect(await countsAt('10T10:01')).toEqual([1]);
    });

    test.each([
        ['turning the toggle off', () => succeeded(merchant.patch('/merchant', { pushEnabled: false }))],
        ['dropping the brand', () => succeeded(merchant.patch('/merchant', { brandIds: ['kia'] }))],
        ['suspension', () => setShopStatus(server, merchant, 'suspended')]
    ])('%s stops even what was waiting', async (_, change) => {
        await post({ model: 'Yaris' });
        await pushesAt('11T02:00');
        await change();
        await post({ model: 'Yaris' });
        expect(await countsAt('11T08:00')).toEqual([]);
    });

    test('a failure midway loses no count, and a second server sends nothing', async () => {
        await post();
        await post();
        await expect(pushesAt('10T10:00', () => Promise.reject(new Error('crash')))).rejects.toThrow('crash');
        // Longer than the pause between the real server's turns.
        await sleep(2500);
        expect(await countsAt('10T10:00')).toEqual([2]);
    });

    test('more merchants than one turn takes each get one push, and counted arrivals are dropped', async () => {
        await server.sql(`
            with added as (insert into users (role) select 'merchant' from generate_series(1, 600) returning id)
            insert into merchants (user_id, shop_name, owner_name, phone, city, brand_ids, status)
            select id, 'Sample shop', 'Sample owner', '', 'cairo', '{volvo}', 'approved' from added`);
        await post({ brandId: 'volvo' });
        const pushes = await pushesAt('20T10:00');
        const toVolvoShops = pushes.length;
        expect(toVolvoShops).toBeGreaterThanOrEqual(600);
        expect(new Set(pushes.map(({ userId }) => userId)).size).toBe(toVolvoShops);

        const { id } = await post({ brandId: 'tesla' });
        await pushesAt('20T11:00');
        expect(await server.sql('select from request_arrivals where request_id <> $1', [id])).toEqual([]);
    });
});
