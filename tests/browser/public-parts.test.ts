import { button, openTab, restartWithoutSignal, shown } from '../support/app';
import { change } from '../support/deal';
import { cardOf, expectParts, marketForEachTest, savedOnPhone, scrollList } from '../support/feed-app';
import { newMerchant, postOffer, postRequest } from '../support/market';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const list = async (merchant, partName, terms = {}) =>
    postOffer(merchant, await postRequest(market.customer, { partName }), terms);
const expectListed = (page, partNames) => expectParts(page, partNames, 'listing');

async function openMarket() {
    const merchant = await newMerchant(market.server);
    const rival = await newMerchant(market.server, { city: 'alexandria' });
    await list(merchant, 'Gearbox', { price: 9000 });
    const mirror = await list(rival, 'Left mirror', { price: 700, condition: 'new' });
    const page = await market.open(merchant);
    await openTab(page, 'listings');
    await expectListed(page, ['Left mirror', 'Gearbox']);
    return { page, rival, mirror };
}

test('searches as he types, filters, gives the price range and marks his own', async () => {
    const { page } = await openMarket();
    await shown(page, '2 parts · EGP 700 to EGP 9,000').waitFor();
    expect(await cardOf(page, 'Yours', 'listing').innerText()).toContain('Gearbox');
    const search = page.getByLabel('Search part, model or brand');
    await search.fill('فتيس');
    await expectListed(page, ['Gearbox']);
    await search.fill('mirrer corolla');
    await shown(page, /Searched for "mirror"/).waitFor();
    await search.fill('');
    await button(page, 'City').click();
    await page.getByRole('radio', { name: 'Alexandria' }).click();
    await expectListed(page, ['Left mirror']);
    await button(page, 'Condition').click();
    await page.getByRole('radio', { name: 'Refurbished' }).click();
    await button(page, 'Show all parts').click();
    await expectListed(page, ['Left mirror', 'Gearbox']);
});

test('shares a listing, and says so when one was withdrawn', async () => {
    const { page, rival, mirror } = await openMarket();
    await page.evaluate(() => void (navigator.share = async ({ text }) => void (window.sharedText = text)));
    await cardOf(page, 'Left mirror', 'listing').click();
    await button(page, 'Share').click();
    expect(await eventually(() => page.evaluate(() => window.sharedText))).toContain(`/parts/${mirror.id}`);
    await button(page, 'Back').click();
    await change(rival, mirror, { status: 'withdrawn' });
    await cardOf(page, 'Left mirror', 'listing').click();
    await button(page, 'See other parts').click();
    await expectListed(page, ['Gearbox']);
});

test('scrolls past the first page, and shows the cached list after a restart without signal', async () => {
    const { page, rival } = await openMarket();
    for (let count = 1; count <= 22; count++) await list(rival, `Door ${count}`);
    await openTab(page, 'listings');
    await shown(page, 'Door 22').waitFor();
    await eventually(async () => {
        await scrollList(page, 2, 'listing');
        return cardOf(page, 'Gearbox', 'listing').isVisible();
    });
    await savedOnPhone(page, 'Door 22');
    await restartWithoutSignal(page);
    await openTab(page, 'listings');
    await page.getByRole('status').filter({ hasText: 'Offline. Last updated' }).waitFor();
    await cardOf(page, 'Door 22', 'listing').click();
    await button(page, 'Share').waitFor();
});
