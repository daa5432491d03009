import fc from 'fast-check';
import { endpoints } from '@contract/endpoints';
import { newMerchant, postOffer, postRequest } from '../support/market';
import { uploadPhoto } from '../support/photos';
import { startServer } from '../support/server';

const RUNS = { seed: 20_270_106, numRuns: 60, endOnFailure: true };
const ID = '00000000-0000-4000-8000-000000000000';

const nasty = fc.constantFrom(
    ...['', '\0', 'a\0b', '\ud800', 'x\udfffy', '\u202e', "'; --", '\\', '%', ':*&|!()', '__proto__', 'x'.repeat(3000)],
    ...['1e999', '-1', '2147483648', '9'.repeat(400), '٩'.repeat(12), ID, `99999999999999_${ID}`, `/media/${ID}`]
);
const text = fc.oneof({ arbitrary: nasty, weight: 3 }, fc.string({ unit: 'binary' }));
const value = fc.oneof(
    { arbitrary: text, weight: 4 },
    fc.constantFrom(
        null,
        true,
        -1,
        0.5,
        2 ** 31,
        2 ** 53,
        1e308,
        [],
        {},
        JSON.parse('['.repeat(500) + ']'.repeat(500))
    ),
    fc.array(text, { maxLength: 3 }),
    fc.jsonValue({ maxDepth: 2 })
);

// Good values for every field, so that one bad one gets past the checks on the others.
const good = {
    ...{ brandId: 'toyota', model: 'Corolla', year: 2015, partName: 'Left mirror', city: 'giza', description: 'Grey' },
    ...{
        shopName: 'Sample Shop',
        ownerName: 'Sample Owner',
        phone: '01222333444',
        brandIds: ['toyota'],
        name: 'Sample'
    },
    ...{ price: 900, condition: 'new', version: 1, identifier: '01099887766', code: '123456', token: 'sample' },
    ...{ kind: 'text', body: 'Hello' }
};
const pageQuery = ['q', 'brandId', 'city', 'condition', 'available', 'cursor', 'limit', 'lang', 'next', 'model'];
const pages = [
    ...['/', '/parts', '/parts/:id', '/privacy', '/data-deletion', '/sitemap-:id.xml', '/static/:id/a.css', '/app/:id'],
    ...['/my/sign-in', '/my/account', '/my/models', '/my/requests', '/my/requests/new', '/my/requests/:id'],
    ...['/my/chats', '/my/chats/:id', '/media/:id', '/media/:id/thumbnail']
];
const forms = {
    '/my/sign-in': ['identifier', 'next'],
    '/my/sign-in/code': ['identifier', 'code', 'next'],
    '/my/account': ['name'],
    '/my/requests/new': ['brandId', 'model', 'year', 'partName', 'city', 'description', 'vin', 'photoUrls', 'clientId'],
    '/my/requests/:id/close': ['version'],
    [`/my/requests/${ID}/offers/:id/accept`]: ['version'],
    [`/my/requests/${ID}/offers/:id/decline`]: ['version'],
    '/my/chats/:id': ['body', 'clientId']
};

let server, user, ids, asBrowser;
beforeAll(async () => {
    server = await startServer();
    // He is on both sides of a deal, so that his calls get past the guards.
    const [other, own] = [await newMerchant(server), (user = await newMerchant(server))];
    const [sent, received] = [
        await postOffer(own, await postRequest(other)),
        await postOffer(other, await postRequest(own))
    ];
    ids = [sent, received].flatMap(({ id, requestId, conversationId }) => [id, requestId, conversationId]);
    ids.push((await uploadPhoto(own)).split('/').pop());
    Object.assign(good, { requestId: sent.requestId, conversationId: sent.conversationId });
    asBrowser = { origin: server.url };
});
afterAll(() => server.stop());

const encoded = (fields) =>
    String(
        new URLSearchParams(
            Object.entries(fields).flatMap(([name, one]) =>
                [one].flat().map((each) => [name, typeof each === 'string' ? each : JSON.stringify(each)])
            )
        )
    );

function pathsOf(pattern) {
    const broken = text.map((id) => encoded({ id }).slice(3));
    const id = fc.oneof({ arbitrary: fc.constantFrom(...ids), weight: 3 }, broken, fc.constant('%E0%A4%A'));
    return id.map((chosen) => pattern.replace(':id', chosen));
}

function oneBadField(names) {
    const usual = Object.fromEntries(Object.entries(good).filter(([name]) => names.includes(name)));
    return fc.tuple(fc.constantFrom(...names, 'extra'), value).map(([name, bad]) => ({ ...usual, [name]: bad }));
}

function neverFails(pattern, inputs, call) {
    const isAnswered = async (path, input) => expect((await call(path, input)).status).toBeLessThan(500);
    return fc.assert(fc.asyncProperty(pathsOf(pattern), inputs, isAnswered), RUNS);
}

test.each(pages)('the page %s', (pattern) =>
    neverFails(pattern, oneBadField(pageQuery), (path, query) => user.get(`${path}?${encoded(query)}`))
);

test.each(Object.entries(forms))('the form at %s', (pattern, names) =>
    neverFails(pattern, oneBadField(names), (path, fields) =>
        user.post(path, encoded(fields), { ...asBrowser, 'content-type': 'application/x-www-form-urlencoded' })
    )
);

test('an upload', () =>
    neverFails(
        '/media',
        fc.tuple(fc.constantFrom('', 'ffd8ff', '89504e470d0a1a0a'), fc.uint8Array()),
        (_, [start, rest]) => user.upload(Buffer.concat([Buffer.from(start, 'hex'), rest]))
    ));

test.each(['message:send', 'message:read'])('the socket event %s', async (event) => {
    const { socket } = await user.connect();
    const fields = oneBadField(['conversationId', 'clientId', 'kind', 'body', 'imageUrl']);
    const inputs = fc.oneof(
        { arbitrary: fc.tuple(fc.uuid(), fields).map(([clientId, rest]) => ({ clientId, ...rest })), weight: 4 },
        value
    );
    const isAnswered = async (input) => {
        socket.emit(event, input, 'not a function');
        expect((await socket.timeout(10_000).emitWithAck(event, input)).error?.code).not.toBe('internal');
    };
    await fc.assert(fc.asyncProperty(inputs, isAnswered), RUNS);
});

test.each(Object.entries(endpoints))('the route %s', async (name, { method, path: pattern, input }) => {
    const endsSignIn = name === 'signOut' || name === 'requestDeletion';
    const caller = endsSignIn ? await newMerchant(server) : user;
    const fields = oneBadField(Object.keys(input?.shape ?? input?.in?.shape ?? {}));
    if (method === 'get') return neverFails(pattern, fields, (path, query) => caller.get(`${path}?${encoded(query)}`));
    const bodies = fc.oneof(
        { arbitrary: fields.map((body) => JSON.stringify(body)), weight: 5 },
        value.map((body) => JSON.stringify(body)),
        text
    );
    await neverFails(pattern, bodies, (path, body) =>
        caller.send(method.toUpperCase(), path, body, { 'content-type': 'application/json' })
    );
});

test('and the server logged no failure of its own', () => {
    expect(server.output()).not.toContain('unexpected failure');
});
