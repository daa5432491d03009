import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { request } from 'undici';
import { say } from '../support/deal';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer } from '../support/server';

const MOST_BYTES = 30_000;
const unpack = { br: brotliDecompressSync, gzip: gunzipSync };

let server, customer, offer;
beforeAll(async () => {
    server = await startServer();
    customer = await signIn(server);
    await customer.patch('/me', { name: 'منى' });
    const merchant = await newMerchant(server);
    for (let count = 1; count <= 25; count++) {
        const asked = await postRequest(customer, { model: 'كورولا', partName: `فانوس أمامي شمال ${count}` });
        offer = await postOffer(merchant, asked, { price: 1000 + 37 * count, warrantyDays: 14 });
    }
    const side = await customer.connect();
    for (let count = 1; count <= 60; count++) await say(side, offer.conversationId, `القطعة دي لسه موجودة؟ ${count}`);
});
afterAll(() => server.stop());

async function download(path, encodings = 'gzip, deflate, br') {
    const { statusCode, headers, body } = await request(server.url + path, {
        dispatcher: server.agent,
        headers: { authorization: `Bearer ${customer.token}`, 'accept-encoding': encodings }
    });
    expect(statusCode).toBe(200);
    const bytes = Buffer.from(await body.arrayBuffer());
    const encoding = headers['content-encoding'];
    return { size: bytes.length, encoding, headers, text: String(encoding ? unpack[encoding](bytes) : bytes) };
}

test.each([
    '/',
    '/parts',
    '/parts/:offer',
    '/privacy',
    '/my/requests/new?brandId=toyota',
    '/my/requests',
    '/my/requests/:request',
    '/my/chats',
    '/my/chats/:thread'
])('a first view of %s is under 30 KB, with its styles, scripts and drawings', async (pattern) => {
    const ids = { offer: offer.id, request: offer.requestId, thread: offer.conversationId };
    const page = await download(pattern.replace(/:(\w+)/, (_, name) => ids[name]));
    const files = await Promise.all(
        [...new Set(page.text.match(/(?<=")\/static\/[^"]+/g))].map((path) => download(path))
    );
    expect(files.length).toBeGreaterThan(1);
    expect([page, ...files].reduce((sum, { size }) => sum + size, 0)).toBeLessThan(MOST_BYTES);
});

test.each([
    ['/', /\/static\/\w+\/site\.css/, /^text\/css/],
    ['/app/', /\/app\/[^"]+\.js/, /^text\/javascript/]
])('a file of %s comes in the smallest form that the caller takes', async (page, pattern, type) => {
    const [path] = pattern.exec((await download(page)).text);
    const forms = await Promise.all(['gzip, br', 'gzip', 'identity'].map((encodings) => download(path, encodings)));
    expect(forms.map(({ encoding }) => encoding)).toEqual(['br', 'gzip', undefined]);
    expect(new Set(forms.map(({ text }) => text)).size).toBe(1);
    for (const { headers } of forms)
        expect(headers).toMatchObject({
            'content-type': expect.stringMatching(type),
            'cache-control': expect.stringContaining('immutable'),
            vary: 'Accept-Encoding'
        });
});
