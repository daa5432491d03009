import { clientOf, succeeded } from '../support/client';
import { ageRequest, codeAfter, newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { skipResendWait } from '../support/sign-in';
import { filesOfPhoto, uploadPhoto } from '../support/photos';
import { startServer } from '../support/server';
import { eventually } from '../support/wait';

let server, visitor;
beforeAll(async () => {
    server = await startServer();
    visitor = clientOf(server);
});
afterAll(() => server.stop());

const accept = (customer, offer) => succeeded(customer.post(`/offers/${offer.id}/accept`, { version: offer.version }));
const askForDeletion = (user) => succeeded(user.post('/deletion-requests'));
const complete = (user) => server.sql(`update deletion_requests set status = 'done' where user_id = $1`, [user.id]);
const statusIn = async (view, { id }) =>
    (await server.sql(`select status from admin.${view} where id = $1`, [id]))[0].status;

async function tablesHolding(value) {
    const tables = await server.sql(`
        select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`);
    const holding = [];
    for (const { name } of tables) {
        const rows = await server.sql(`select from ${name} t where strpos(lower(t::text), lower($1)) > 0`, [value]);
        if (rows.length > 0) holding.push(name);
    }
    return holding;
}

test('a merchant’s request takes him off the market at once', async () => {
    const [customer, merchant] = [await signIn(server), await newMerchant(server)];
    const offers = {};
    for (const name of ['sent', 'accepted', 'sold', 'expired'])
        offers[name] = await postOffer(merchant, await postRequest(customer));
    await accept(customer, offers.accepted);
    await accept(customer, offers.sold);
    await succeeded(merchant.patch(`/offers/${offers.sold.id}`, { status: 'sold' }));
    await ageRequest(server, { id: offers.expired.requestId }, 15);
    const [his, customers] = [await merchant.connect(), await customer.connect()];

    expect(await merchant.post('/deletion-requests')).toMatchObject({
        status: 201,
        body: { userId: merchant.id, status: 'received' }
    });
    const statuses = await Promise.all(Object.values(offers).map((offer) => statusIn('offers', offer)));
    expect(statuses).toEqual(['withdrawn', 'not_sold', 'sold', 'expired']);
    expect(await statusIn('requests', { id: offers.accepted.requestId })).toBe('open');
    for (const { id } of Object.values(offers)) expect((await visitor.get(`/listings/${id}`)).status).toBe(404);
    expect((await merchant.get('/me')).status).toBe(401);
    expect((await visitor.post('/auth/token', { refreshToken: merchant.refreshToken })).status).toBe(401);
    await eventually(() => his.socket.disconnected);
    await customers.waitFor('offer:changed', ({ id, status }) => id === offers.sent.id && status === 'withdrawn');
});

test('a customer’s requests close for good', async () => {
    const [customer, merchant] = [await signIn(server), await newMerchant(server)];
    const [open, taken] = [await postRequest(customer), await postRequest(customer)];
    const [waiting, accepted] = [await postOffer(merchant, open), await postOffer(merchant, taken)];
    await accept(customer, accepted);
    const app = await merchant.connect();

    await askForDeletion(customer);
    await app.waitFor('request:gone', ({ id }) => id === open.id);
    expect(await statusIn('offers', waiting)).toBe('rejected');
    await succeeded(merchant.patch(`/offers/${accepted.id}`, { status: 'not_sold' }));
    for (const request of [open, taken]) expect(await statusIn('requests', request)).toBe('closed');
});

test('asking several times at once makes one request', async () => {
    const user = await signIn(server);
    const replies = await Promise.all([1, 2, 3, 4].map(() => user.post('/deletion-requests')));
    expect(replies.filter(({ status }) => status !== 201 && status !== 401)).toEqual([]);
    expect(await server.sql('select from deletion_requests where user_id = $1', [user.id])).toHaveLength(1);
});

test('he is told why he cannot sign in, and starts afresh once it is done', async () => {
    const user = await newMerchant(server);
    const { identifier } = user;
    await askForDeletion(user);
    await skipResendWait(server);
    const code = await codeAfter(server, identifier, () => visitor.post('/auth/otp/request', { identifier }));
    expect((await visitor.post('/auth/otp/verify', { identifier, code })).body.error.code).toBe('deletion_pending');

    await complete(user);
    await skipResendWait(server);
    const again = await signIn(server, identifier);
    expect(again.id).not.toBe(user.id);
    expect((await again.get('/me')).body.merchant).toBeNull();
    await expect(server.sql(`update deletion_requests set status = 'received'`)).rejects.toThrow('cannot be undone');
});

test.each(['+201055512345', 'leaver@sample.example'])(
    'completion leaves nothing personal of %s',
    async (identifier) => {
        const [leaver, customer, merchant] = [
            await signIn(server, identifier),
            await signIn(server),
            await newMerchant(server)
        ];
        const shop = {
            shopName: 'Leaving Halves',
            ownerName: 'Leaving Owner',
            phone: '01155598765',
            city: 'Leavington'
        };
        const half = { brandId: 'toyota', model: 'Leavemodel', yearFrom: 2010, yearTo: 2012, section: 'front' };
        await succeeded(
            leaver.post('/merchant', { ...shop, lat: 30.123456, lng: 31.654321, brandIds: ['toyota'], halves: [half] })
        );
        await server.sql(`update merchants set status = 'approved' where user_id = $1`, [leaver.id]);
        await succeeded(leaver.patch('/me', { name: 'Leaving Person' }));
        await succeeded(leaver.put('/me/push-token', { token: 'leaving-push-token' }));
        const photos = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(leaver)));
        const hisRequest = await postRequest(leaver, {
            partName: 'Mirror 01055512345',
            description: 'Leaving description',
            vin: 'NZE121-3012345',
            photoUrls: [photos[0]]
        });
        const offerToHim = await postOffer(merchant, hisRequest, { note: 'Staying note' });
        const hisOffer = await postOffer(leaver, await postRequest(customer), {
            note: 'Leaving note',
            photoUrls: [photos[1]]
        });
        await postOffer(leaver, await postRequest(customer));
        await accept(customer, hisOffer);
        await succeeded(leaver.patch(`/offers/${hisOffer.id}`, { status: 'sold' }));
        const say = async (user, { conversationId }, message) => {
            const { socket } = await user.connect();
            const sent = { conversationId, clientId: message.imageUrl ?? 'text', kind: 'text', ...message };
            expect(await socket.emitWithAck('message:send', sent)).toHaveProperty('seq');
        };
        await say(leaver, offerToHim, { body: 'Leaving words' });
        await say(leaver, hisOffer, { kind: 'image', imageUrl: photos[2], body: 'Leaving caption' });
        await say(customer, hisOffer, { body: 'Staying words' });
        const personal = [
            'leaving',
            'leavemodel',
            identifier.slice(3),
            '1055512345',
            '1155598765',
            '30.123456',
            '31.654321',
            'NZE121'
        ];
        personal.push(...photos.map((url) => url.split('/').pop()));
        for (const value of personal) expect([value, (await tablesHolding(value)).length > 0]).toEqual([value, true]);

        await askForDeletion(leaver);
        await complete(leaver);
        expect((await customer.get(photos[2])).status).toBe(404);
        await eventually(
            async () => (await server.sql('select from photos where owner_id = $1', [leaver.id])).length === 0
        );
        expect(photos.flatMap((url) => filesOfPhoto(server, url))).toEqual([]);
        for (const value of personal) expect([value, await tablesHolding(value)]).toEqual([value, []]);

        const thread = `/conversations/${hisOffer.conversationId}`;
        expect((await customer.get(thread)).body.otherName).toBeNull();
        expect((await customer.get(`${thread}/messages`)).body.items.map(({ body }) => body).reverse()).toEqual([
            'Offered EGP 1,250, used original',
            'Accepted at EGP 1,250, used original',
            'Sold at EGP 1,250, used original',
            '',
            'Staying words'
        ]);
        expect((await customer.get(`/requests/${hisOffer.requestId}/offers`)).body.items).toMatchObject([
            { price: 1250, status: 'sold', note: null, shop: { name: null, phone: null } }
        ]);
        expect((await merchant.get(`/offers/${offerToHim.id}`)).body.note).toBe('Staying note');
        expect((await merchant.get(`/conversations/${offerToHim.conversationId}`)).body.otherName).toBeNull();
    }
);
