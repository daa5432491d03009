import { compileSearch } from '../../src/services/search/search.service';
import { fillMarket } from '../bench/fill-market';
import { clientOf, succeeded } from '../support/client';
import { everyItem } from '../support/deal';
import { idsOf as idsIn, wholeFeed } from '../support/feed';
import { newMerchant } from '../support/market';
import { describeWith } from '../support/needs';
import { createDatabase } from '../support/postgres';
import { startServer } from '../support/server';

describeWith('initdb')('a seeded market', () => {
    let url, server, visitor;
    beforeAll(async () => {
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        url = await createDatabase(process.env.TEST_POSTGRES_URL);
        await fillMarket(url, 30_000);
        server = await startServer({ DATABASE_URL: url });
        visitor = clientOf(server);
    }, 240_000);
    afterAll(() => server.stop());

    const idsOf = async (sql, values) => (await server.sql(sql, values)).map(({ id }) => id);

    test('the seeder refuses a database that holds users', async () => {
        await expect(fillMarket(url, 100)).rejects.toThrow('already holds users');
    });

    test('a large sitemap is an index of files that hold every live listing once', async () => {
        const files = (await visitor.get('/sitemap.xml')).body.match(/\/sitemap-\d+\.xml/g);
        expect(files).toEqual([1, 2, 3, 4, 5, 6].map((number) => `/sitemap-${number}.xml`));
        const xml = (await Promise.all(files.map((file) => succeeded(visitor.get(file))))).join('');
        const listed = xml.match(/(?<=\/parts\/)[0-9a-f-]{36}(?=<)/g);
        expect(listed).toEqual(await idsOf('select id from live_listings order by created_at, id'));
    });

    // From the commonest to the rarest, so that each way of finding a page is taken.
    test.each(['toyota', 'kia', 'opel', 'jeep'])(
        'paging through %s gives every match once, newest first',
        async (brandId) => {
            const found = [];
            for (let cursor = ''; cursor !== null;) {
                const page = await succeeded(visitor.get(`/listings?brandId=${brandId}&cursor=${cursor}`));
                found.push(...page.items.map(({ id }) => id));
                cursor = page.nextCursor;
            }
            expect(found.length).toBeGreaterThan(20);
            expect(found).toEqual(
                await idsOf('select id from live_listings where brand_id = $1 order by created_at desc, id desc', [
                    brandId
                ])
            );
        }
    );

    test('the available parts of a rare brand leave out the sold ones', async () => {
        const ofJeep = `select id from live_listings where brand_id = 'jeep' and availability = $1
            order by created_at desc, id desc`;
        expect(await idsOf(ofJeep, ['sold'])).not.toEqual([]);
        expect(idsIn(await everyItem(visitor, '/listings?brandId=jeep&available', 7))).toEqual(
            await idsOf(ofJeep, ['available'])
        );
    });

    test('a search with only a few matches is paged through in full', async () => {
        const wanted = await idsOf(`
            select id from live_listings where brand_id = 'kia' and year = 2003
            order by created_at desc, id desc`);
        expect(wanted.length).toBeGreaterThan(1);
        expect(idsIn(await everyItem(visitor, '/listings?q=kia+2003', 1))).toEqual(wanted);
    });

    test.each(['jeep s', 'أوبل م', 'kia door c'])('"%s", still being typed, pages through every match', async (q) => {
        const wanted = await idsOf(
            'select id from live_listings where search @@ $1::tsquery order by created_at desc, id desc',
            [compileSearch(q).tsquery]
        );
        expect(wanted.length).toBeGreaterThan(2);
        expect(idsIn(await everyItem(visitor, `/listings?q=${encodeURIComponent(q)}`, 2))).toEqual(wanted);
    });

    test('a search of the feed, page by page, gives what reading every request would', async () => {
        const merchant = await newMerchant(server, { brandIds: ['toyota', 'kia'] });
        const wanted = await idsOf(`
            select id from part_requests r
            where request_is_open(r) and brand_id in ('toyota', 'kia') and search @@ '+engine'::tsquery
            order by expires_at desc, id desc`);
        expect(wanted.length).toBeGreaterThan(20);
        expect(idsIn(await wholeFeed(merchant, { q: 'مكنة', limit: 7 }))).toEqual(wanted);
    });
});
