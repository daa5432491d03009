import { merchant as merchantRecord } from '@contract/records/account';
import { succeeded } from '../support/client';
import { corollaHalf } from '../support/feed';
import { newMerchant, signIn } from '../support/market';
import { startServer } from '../support/server';

const shop = {
    shopName: 'أنصاف النيل',
    ownerName: 'سيد عمر',
    phone: '٠١٢٢ ٢٣٣ ٣٤٤٤',
    city: 'القاهرة',
    brandIds: ['toyota']
};

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const accountOf = (user) => succeeded(user.get('/me'));
const faultyFields = ({ status, body }) => [status, Object.keys(body.error.fields)];

test('a new shop waits for approval, without a pin, and makes its owner a merchant', async () => {
    const owner = await signIn(server);
    const { status, body } = await owner.post('/merchant', { ...shop, status: 'approved', rating: 5 });
    expect(status).toBe(201);
    expect(merchantRecord.parse(body)).toEqual({
        ...shop,
        userId: owner.id,
        phone: '+201222333444',
        city: 'cairo',
        lat: null,
        lng: null,
        status: 'pending',
        pushEnabled: true,
        rating: null,
        halves: []
    });
    expect((await accountOf(owner)).user).toMatchObject({ role: 'merchant', name: 'سيد عمر', phone: owner.identifier });
});

test('an owner who has a name keeps it', async () => {
    const owner = await signIn(server);
    await succeeded(owner.patch('/me', { name: 'Mona' }));
    await succeeded(owner.post('/merchant', shop));
    expect((await accountOf(owner)).user.name).toBe('Mona');
});

test('a double tap opens one shop', async () => {
    const owner = await signIn(server);
    const replies = await Promise.all([1, 2, 3].map(() => owner.post('/merchant', shop)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test.each([
    ['shopName', { shopName: 'A' }],
    ['brandIds', { brandIds: [] }],
    ['brandIds', { brandIds: ['toyota', 'batmobile'] }],
    ['lat', { lat: 30.05 }],
    ['halves', { halves: [corollaHalf({ brandId: 'batmobile' })] }],
    ['halves.0.yearTo', { halves: [corollaHalf({ yearTo: 2010 })] }]
])('a bad %s is named and nothing is saved', async (field, change) => {
    const owner = await signIn(server);
    expect(faultyFields(await owner.post('/merchant', { ...shop, ...change }))).toEqual([400, [field]]);
    expect(await server.sql('select from merchants where user_id = $1', [owner.id])).toEqual([]);
});

test('an edit changes only what it names, and null removes the pin', async () => {
    const halves = [corollaHalf({ model: 'كورولا' }), corollaHalf({ model: 'Yaris', section: 'rear' })];
    const merchant = await newMerchant(server, { status: 'pending', lat: 30.05, lng: 31.24, halves });
    const before = await succeeded(merchant.patch('/merchant', {}));
    expect(before).toMatchObject({ lat: 30.05, lng: 31.24, halves });

    const change = { lat: null, lng: null, pushEnabled: false, brandIds: ['kia', 'toyota'] };
    expect(await succeeded(merchant.patch('/merchant', { ...change, status: 'approved' }))).toEqual({
        ...before,
        ...change
    });
    expect((await succeeded(merchant.patch('/merchant', { halves: [] }))).halves).toEqual([]);
});

test('an inactive brand can be kept but not newly chosen', async () => {
    const [holder, other] = [await newMerchant(server, { brandIds: ['lada'] }), await newMerchant(server)];
    await server.sql(`update brands set active = false where id = 'lada'`);
    expect((await holder.patch('/merchant', { brandIds: ['lada', 'kia'] })).status).toBe(200);
    expect(faultyFields(await other.patch('/merchant', { brandIds: ['lada'] }))).toEqual([400, ['brandIds']]);
});
