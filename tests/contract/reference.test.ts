import { endpoints } from '@contract/endpoints';
import { clientOf } from '../support/client';
import { startServer } from '../support/server';

let server, visitor;
beforeAll(async () => {
    server = await startServer();
    visitor = clientOf(server);
});
afterAll(() => server.stop());

test('brands and cities come whole, in both languages', async () => {
    const brands = (await visitor.get('/brands')).body;
    expect(brands.items.length).toBeGreaterThanOrEqual(60);
    expect(brands.items).toContainEqual({
        id: 'mercedes-benz',
        name_en: 'Mercedes-Benz',
        name_ar: 'مرسيدس',
        active: true
    });
    expect((await visitor.get('/cities')).body.items).toContainEqual({
        id: 'cairo',
        name_en: 'Cairo',
        name_ar: 'القاهرة'
    });
});

test('the OpenAPI description holds every endpoint', async () => {
    const { paths } = (await visitor.get('/openapi.json')).body;
    for (const { method, path } of Object.values(endpoints))
        expect(paths[path.replace(':id', '{id}')]).toHaveProperty(method);
});

test('an unknown path is a coded 404 in the language asked for', async () => {
    const { status, body } = await visitor.get('/offers/none/such', { 'accept-language': 'ar' });
    expect([status, body]).toEqual([404, { error: { code: 'not_found', message: 'ده ما بقاش متاح.' } }]);
});
