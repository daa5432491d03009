import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import PgBoss from 'pg-boss';
import { clientOf, succeeded } from '../support/client';
import { signIn } from '../support/market';
import { describeWith } from '../support/needs';
import { createDatabase } from '../support/postgres';
import { startServer } from '../support/server';
import { eventually } from '../support/wait';

const FOLDER = join(__dirname, '..', '..', 'migrations');
const LAST_OF_FIRST_RELEASE = '012_admin.sql';
const MERCHANT = '+201001112222';

const MARKET = `
    insert into users (phone) values ('${MERCHANT}'), ('+201003334444');
    insert into merchants (user_id, shop_name, owner_name, phone, city, brand_ids, status)
    select id, 'Nile Auto', 'Sayed', phone, 'cairo', '{toyota}', 'approved' from users where phone = '${MERCHANT}';
    insert into part_requests (customer_id, brand_id, model, year, part_name, city, search)
    select id, 'toyota', 'Corolla', 2015, part, 'giza', '1012345678'
    from users, unnest(array['Mirror, call 1012345678', 'Door', 'Bonnet', 'Engine']) part where phone <> '${MERCHANT}';
    insert into offers (request_id, merchant_id, price, condition)
    select r.id, m.user_id, 1250, 'new' from part_requests r, merchants m;
    update offers set status = 'accepted' where request_id = (select id from part_requests where part_name = 'Door');
    update offers set status = 'withdrawn' where request_id = (select id from part_requests where part_name = 'Bonnet');
    update part_requests set expires_at = now() - interval '1 day' where part_name = 'Engine'`;

const KEPT = ['users', 'merchants', 'conversations', 'offers', 'messages']
    .map((table) => `(select json_agg(t order by t::text) from ${table} t) as ${table}`)
    .join(', ');

/** A database as 1.0.0 left it, and the rows that it holds. */
async function firstReleaseDatabase() {
    const url = await createDatabase(process.env.TEST_POSTGRES_URL);
    const pool = new pg.Pool({ connectionString: url });
    const migrations = readdirSync(FOLDER).map((file) => [
        file,
        { up: (db) => sql.raw(readFileSync(join(FOLDER, file), 'utf8')).execute(db) }
    ]);
    const provider = { getMigrations: async () => Object.fromEntries(migrations) };
    const migrator = new Migrator({ db: new Kysely({ dialect: new PostgresDialect({ pool }) }), provider });
    expect((await migrator.migrateTo(LAST_OF_FIRST_RELEASE)).error).toBeUndefined();

    const boss = await new PgBoss({ connectionString: url, schedule: false, supervise: false }).start();
    await boss.createQueue('push');
    await boss.stop({ graceful: false, wait: true });
    await pool.query(MARKET);
    const { rows } = await pool.query(`select ${KEPT}`);
    const shown = await pool.query(`select from live_listings where part_name like '%1012345678'`);
    await pool.end();
    expect(shown.rowCount).toBe(1);
    return { url, rows };
}

describeWith('initdb')('a database of 1.0.0', () => {
    let server, before;
    beforeAll(async () => {
        before = await firstReleaseDatabase();
        server = await startServer({ DATABASE_URL: before.url });
    });
    afterAll(() => server.stop());

    test('keeps every row', async () => {
        expect(await server.sql(`select ${KEPT}`)).toEqual(before.rows);
        expect(await server.sql('select from part_requests')).toHaveLength(4);
    });

    test('counts the offers that it already held', async () => {
        const merchant = await signIn(server, MERCHANT);
        expect(await succeeded(merchant.get('/offers/mine/counts'))).toEqual({
            sent: 1,
            accepted: 1,
            withdrawn: 1,
            expired: 1,
            sold: 0,
            not_sold: 0,
            rejected: 0
        });
    });

    test('masks a number that the first release showed, and drops it from the index', async () => {
        const namesFor = async (q) =>
            (await succeeded(clientOf(server).get(`/listings?q=${q}`))).items.map(({ partName }) => partName).sort();
        expect(await namesFor('')).toEqual(['Door', 'Mirror, call •••']);
        await eventually(async () => (await namesFor('1012345678')).length === 0);
        expect(await namesFor('mirror')).toEqual(['Mirror, call •••']);
    });
});
