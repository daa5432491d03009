import { button, openApp, shown, signInOnPage, wordsIn } from '../support/app';
import { launchBrowser } from '../support/browser';
import { clientOf } from '../support/client';
import { newMerchant, newPhone, postOffer, postRequest, signIn } from '../support/market';
import { startServer } from '../support/server';
import { fillShopSetup } from '../support/shop-setup';

describe('accounts, through the app', () => {
    let server, browser;
    beforeAll(async () => {
        server = await startServer();
        browser = await launchBrowser(server);
    });
    afterAll(() => server.stop());

    const shopOf = async (phone) =>
        (
            await server.sql('select m.* from merchants m join users u on u.id = m.user_id where u.phone = $1', [phone])
        )[0];

    async function startSetup(language) {
        const phone = newPhone();
        const page = await browser.newPhone({ language, permissions: [] });
        await page.goto('/app/');
        await signInOnPage(server, page, phone, language);
        await fillShopSetup(page, language);
        return { phone, page, words: wordsIn(language).account };
    }

    test.each(['ar', 'en'])(
        'check 1: a new merchant sets up a Toyota shop and waits as pending (%s)',
        async (language) => {
            const { phone, page, words } = await startSetup(language);
            await button(page, words.saveShop).click();
            await shown(page, words.pendingTitle).waitFor();
            expect(await shopOf(phone)).toMatchObject({
                status: 'pending',
                brand_ids: ['toyota'],
                city: 'cairo',
                phone
            });
        }
    );

    test('check 11: a deletion request is received, hides his listings and signs him out', async () => {
        const merchant = await newMerchant(server);
        const offer = await postOffer(merchant, await postRequest(await signIn(server)));
        expect((await clientOf(server).get(`/listings/${offer.id}`)).status).toBe(200);
        const page = await openApp(server, browser, merchant);

        await button(page, 'Profile').click();
        await button(page, 'Request data deletion').click();
        await button(page, 'Delete my data').click();

        await button(page, 'Send code').waitFor();
        expect(await server.sql('select status from deletion_requests where user_id = $1', [merchant.id])).toEqual([
            { status: 'received' }
        ]);
        expect((await clientOf(server).get(`/listings/${offer.id}`)).status).toBe(404);
        expect((await merchant.get('/me')).status).toBe(401);
    });

    test('check 12: with location denied, the shop is saved with its city and no coordinates', async () => {
        const { phone, page, words } = await startSetup('en');
        await button(page, words.useLocation).click();
        await shown(page, words.locationDenied).waitFor();
        await button(page, words.saveShop).click();
        await shown(page, words.pendingTitle).waitFor();
        expect(await shopOf(phone)).toMatchObject({ city: 'cairo', lat: null, lng: null });
    });
});
