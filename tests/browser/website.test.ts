import sharp from 'sharp';
import { accessibilityFaults, launchBrowser } from '../support/browser';
import { succeeded } from '../support/client';
import { newMerchant, postOffer } from '../support/market';
import { startServer } from '../support/server';
import { completeSignIn, confirm, follow, siteCustomer, submit } from '../support/site';

let server, browser, merchant, photo;

beforeAll(async () => {
    server = await startServer();
    [browser, merchant] = await Promise.all([launchBrowser(server), newMerchant(server)]);
    const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: '#789' } })
        .jpeg()
        .toBuffer();
    photo = { name: 'camera.jpg', mimeType: 'image/jpeg', buffer };
});
afterAll(() => server.stop());

const textOf = (page) => page.locator('main').innerText();

test('without JavaScript a visitor asks for a listed part, mends a mistake, accepts, chats and leaves', async () => {
    const listed = await postOffer(merchant, await (await siteCustomer(server, browser)).postRequest());
    const page = await browser.newPhone({ javaScriptEnabled: false });
    await page.goto(`/parts/${listed.id}?lang=en`);
    await follow(page, page.getByRole('link', { name: 'Ask for this part' }));
    await completeSignIn(server, page);
    expect(await page.locator('#model').inputValue()).toBe('Corolla');

    await page.locator('#photos').setInputFiles(photo);
    await submit(page);
    expect(await page.locator('#city-note').innerText()).toBe('Fill this in.');
    expect(await page.locator('#partName').inputValue()).toBe('Left mirror');
    await page.locator('#city').fill('Giza');
    await submit(page);
    const request = await succeeded(merchant.get(`/requests/${page.url().split('/').at(-1)}`));
    expect(request).toMatchObject({ customerName: 'Mona', city: 'giza', photoUrls: [expect.any(String)] });

    const offer = await postOffer(merchant, request);
    await page.reload();
    await postOffer(merchant, request, { price: 1400 });
    await confirm(page, 'accept');
    expect(await textOf(page)).toMatch(/The shop changed this offer[^]*EGP 1,400/);
    await confirm(page, 'accept');
    expect(await textOf(page)).toContain('+201222333444');

    await page.goto(`/my/chats/${offer.conversationId}`);
    await page.locator('#body').fill('Is it <b>heated</b>?');
    await page.locator('#photos').setInputFiles(photo);
    await submit(page);
    expect(await textOf(page)).toContain('Is it <b>heated</b>?');
    expect(await page.locator('.bubble img').count()).toBe(1);

    await page.goto('/data-deletion');
    await confirm(page, 'data-deletion');
    expect(await server.sql('select status from deletion_requests')).toEqual([{ status: 'received' }]);
    await page.goto('/my/requests');
    expect(page.url()).toContain('/my/sign-in');
});

test('a new offer shows by itself, and can be declined before the request is closed', async () => {
    const customer = await siteCustomer(server, browser);
    const { page } = customer;
    const connected = page.waitForResponse(
        (reply) => reply.request().resourceType() === 'fetch' && /requests\/\w+-/.test(reply.url())
    );
    const request = await customer.postRequest({ photos: [photo] });
    await connected;
    const offer = await postOffer(merchant, request);
    expect(await page.locator('#toast a').innerText()).toBe('New offer: Left mirror · EGP 1,250');
    await page.locator('.offer').waitFor();
    await customer.declineOffer(offer);
    await confirm(page, 'close');
    expect(await textOf(page)).toMatch(/Closed[^]*Rejected/);
});

describe('every page', () => {
    let customer, visitor, offer;

    beforeAll(async () => {
        [customer, visitor] = await Promise.all([siteCustomer(server, browser), browser.newPhone()]);
        offer = await postOffer(merchant, await customer.postRequest({ partName: 'فانوس أمامي LED' }), {
            warrantyDays: 30
        });
        await customer.sendMessage(offer.conversationId, 'متاح؟');
    });

    test.each(['ar', 'en'])('in %s fits 320 px and has no accessibility fault, light or dark', async (language) => {
        const open = [
            '/',
            '/parts',
            '/parts?q=zzzzzz',
            `/parts/${offer.id}`,
            '/parts/gone',
            '/privacy',
            '/my/sign-in',
            '/nowhere'
        ];
        const own = [
            '/my/requests',
            '/my/requests/new',
            `/my/requests/${offer.requestId}`,
            '/my/chats',
            `/my/chats/${offer.conversationId}`,
            '/my/account',
            '/data-deletion'
        ];
        const faults = [];
        const check = async (page, paths) => {
            await page.setViewportSize({ width: 320, height: 640 });
            for (const path of paths) {
                await page.goto(`${path}${path.includes('?') ? '&' : '?'}lang=${language}`);
                if (await page.evaluate(() => document.documentElement.scrollWidth > 320))
                    faults.push(`${path} overflows`);
                for (const colorScheme of ['light', 'dark']) {
                    await page.emulateMedia({ colorScheme });
                    faults.push(...(await accessibilityFaults(page)).map((fault) => `${path} ${colorScheme} ${fault}`));
                }
            }
        };
        await Promise.all([check(visitor, open), check(customer.page, own)]);
        expect(faults).toEqual([]);
    });
});
