import { FormData } from 'undici';
import { clientOf, succeeded } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer } from '../support/server';

let server, visitor, merchant, customer;

beforeAll(async () => {
    server = await startServer({ OPERATOR: 'Parts & Co <privacy@parts.example>' });
    visitor = clientOf(server);
    [merchant, customer] = [await newMerchant(server), await signIn(server)];
});
afterAll(() => server.stop());

const list = async (fields = {}, terms = {}) => postOffer(merchant, await postRequest(customer, fields), terms);
const listingIds = (html) => [...html.matchAll(/href="\/parts\/([0-9a-f-]{36})/g)].map(([, id]) => id);

function formOf(fields) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.set(name, value);
    return form;
}

test('pages are Arabic until English is chosen, which is remembered', async () => {
    expect((await visitor.get('/')).body).toContain('<html lang="ar" dir="rtl">');
    const [cookie] = (await visitor.get('/?lang=en')).headers.get('set-cookie').split(';');
    expect((await visitor.get('/privacy', { cookie })).body).toContain('<html lang="en" dir="ltr">');
});

test("a listing's page describes it to link previews and search engines, and markup stays text", async () => {
    const { id } = await list({ partName: '</script><b>"Mirror' });
    const { body } = await visitor.get(`/parts/${id}?lang=en`);
    expect(body).not.toContain('<b>');
    expect(body).toMatch(/property="og:description" content="EGP 1,250/);
    expect(body).toContain(`rel="canonical" href="${server.url}/parts/${id}?lang=en"`);
    expect(body).toContain(`hreflang="ar" href="${server.url}/parts/${id}"`);
    expect(JSON.parse(/ld\+json">(.*?)<\/script>/.exec(body)[1])).toMatchObject({
        name: expect.stringContaining('</script><b>"Mirror'),
        offers: { price: 1250, priceCurrency: 'EGP', availability: 'https://schema.org/InStock' }
    });
});

test('the privacy page names the operator', async () => {
    expect((await visitor.get('/privacy')).body).toContain('Parts &amp; Co &lt;privacy@parts.example>');
});

test('no public page holds anything private', async () => {
    const { id } = await list({ description: 'Private words', vin: 'NZE121-3012345' }, { note: 'Private note' });
    for (const path of ['/', '/parts', `/parts/${id}`, '/sitemap.xml']) {
        const { body } = await visitor.get(path);
        expect(body).toContain(id);
        for (const secret of ['Private', 'NZE121', 'Nile Auto', '1222333444', customer.id, merchant.id])
            expect(body).not.toContain(secret);
    }
});

test('a withdrawn listing is a 404 with similar parts, and leaves the sitemap at once', async () => {
    const [hidden, other] = [await list(), await list()];
    await succeeded(merchant.patch(`/offers/${hidden.id}`, { status: 'withdrawn' }));
    const { status, body } = await visitor.get(`/parts/${hidden.id}?lang=en`);
    expect([status, body]).toEqual([404, expect.stringContaining('no longer available')]);
    expect(listingIds(body)).toContain(other.id);
    expect((await visitor.get('/sitemap.xml')).body).not.toContain(hidden.id);
    expect((await visitor.get('/sitemap-1.xml')).body).toContain(other.id);
    expect((await visitor.get('/sitemap-2.xml')).status).toBe(404);
    expect((await visitor.get('/robots.txt')).body).toContain(`Sitemap: ${server.url}/sitemap.xml`);
});

test('paging keeps the filters', async () => {
    const ids = [];
    for (let count = 0; count < 21; count++) ids.unshift((await list({}, { condition: 'new' })).id);
    const first = (await visitor.get('/parts?q=&brandId=toyota&city=&condition=new')).body;
    const next = /rel="next" href="([^"]+)"/.exec(first)[1].replaceAll('&amp;', '&');
    expect([...listingIds(first), ...listingIds((await visitor.get(next)).body)]).toEqual(ids);
});

test('a search that finds nothing leads to the request form, filled in', async () => {
    const ask = /href="(\/my\/requests\/new\?q=[^"]+)"/.exec(
        (await visitor.get('/parts?q=corolla+zzzzzz+2012')).body
    )[1];
    await customer.patch('/me', { name: 'Mona' });
    expect((await customer.get(ask)).body).toMatch(
        /value="toyota" selected[^]*value="corolla"[^]*value="2012"[^]*value="zzzzzz"/i
    );
});

test.each(['cursor=x', 'condition=x', 'q=a&q=b', `q=${'a'.repeat(201)}`])(
    'a bad search (%#) gets a page that says why',
    async (query) => {
        expect(await visitor.get(`/parts?${query}`)).toMatchObject({
            status: 400,
            body: expect.stringContaining('role="alert"')
        });
    }
);

test.each(['//elsewhere.example', 'https://elsewhere.example', '/\\elsewhere.example', '/my/../..//x'])(
    'signing in never leads to %s',
    async (next) => {
        const { headers } = await customer.get(`/my/sign-in?next=${encodeURIComponent(next)}`);
        expect(headers.get('location')).toBe('/my/requests');
    }
);

test('a form sent twice posts once, and once more if it was changed', async () => {
    const fields = { formId: 'one', brandId: 'kia', model: 'Rio', year: '٢٠١٥', partName: 'Door', city: 'الجيزة' };
    const send = async (changes = {}) =>
        (await customer.post('/my/requests/new', formOf({ ...fields, ...changes }))).headers.get('location');
    const [first, second] = await Promise.all([send(), send()]);
    expect(first).toMatch(/^\/my\/requests\//);
    expect(second).toBe(first);
    expect(await send({ partName: 'Bonnet' })).not.toBe(first);
});

test('a file that is no photo is refused beside its field, and the text is kept', async () => {
    const { body } = await customer.post('/my/requests/new', formOf({ partName: 'Door', photos: new Blob(['text']) }));
    expect(body).toContain('id="photos-note" class="problem"');
    expect(body).toContain('value="Door"');
});

test('a form from another site does not come back as one of ours', async () => {
    const { status, body } = await visitor.post('/my/requests/new', formOf({ partName: 'Planted' }), {
        origin: 'https://elsewhere.example'
    });
    expect(status).toBe(403);
    expect(body).not.toContain('Planted');
});

test("a customer's pages are his alone, and are neither stored nor compressed", async () => {
    const { requestId, conversationId } = await list();
    const stranger = await signIn(server);
    for (const path of [`/my/requests/${requestId}`, `/my/chats/${conversationId}`]) {
        const { status, headers } = await customer.get(path);
        expect([status, headers.get('cache-control'), headers.get('content-encoding')]).toEqual([
            200,
            'no-store',
            null
        ]);
        expect((await stranger.get(path)).status).toBe(404);
        expect((await visitor.get(path)).headers.get('location')).toContain('/my/sign-in');
    }
    expect((await merchant.get(`/my/requests/${requestId}`)).status).toBe(404);
});
