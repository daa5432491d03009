import { formatPrice } from '@contract/format';
import { button, openTab, shown, signInOnPage, wordsIn } from '../support/app';
import { launchBrowser } from '../support/browser';
import { cardOf, expectParts } from '../support/feed-app';
import { newPhone } from '../support/market';
import { runCommand, startServer } from '../support/server';
import { fillShopSetup } from '../support/shop-setup';
import { siteCustomer } from '../support/site';
import { stopsAfterEach } from '../support/teardown';

const running = stopsAfterEach();

test.each([
    ['en', 'Left mirror', '1,250'],
    ['ar', 'مراية شمال', '١٢٥٠']
])(
    'the main job, from sign-up to the public price, on the embedded database (%s)',
    async (language, partName, typedPrice) => {
        const { account, feed, offers } = wordsIn(language);
        const server = await running(startServer({ DATABASE_URL: '' }));
        const browser = await launchBrowser(server);
        const customer = await siteCustomer(server, browser, { language });
        await customer.postRequest({ partName });
        await customer.postRequest({ brandId: 'kia', model: 'Cerato', partName: 'Radiator' });

        const app = await browser.newPhone({ language });
        await app.goto('/app/');
        await signInOnPage(server, app, newPhone(), language);
        await fillShopSetup(app, language);
        await button(app, account.saveShop).click();
        await shown(app, account.pendingTitle).waitFor();

        const approval = runCommand({ DATA_DIR: server.settings.DATA_DIR }, [
            'console',
            `update merchants set status = 'approved'`
        ]);
        expect(await approval.exited).toBe(0);
        await expectParts(app, [partName]);

        await app.getByRole('button', { name: new RegExp(`^${feed.addPrice}`) }).click();
        await app.getByRole('textbox', { name: offers.price }).fill(typedPrice);
        await button(app, offers.send).click();

        const price = formatPrice(1250, language);
        await openTab(app, 'listings', language);
        await shown(cardOf(app, partName, 'listing'), price).waitFor();
        await customer.page.goto(`/parts?lang=${language}`);
        expect(await customer.page.locator('.listing').innerText()).toContain(price);
    }
);
