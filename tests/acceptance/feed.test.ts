import { openTab, shown } from '../support/app';
import { succeeded } from '../support/client';
import { expectParts, marketForEachTest } from '../support/feed-app';
import { ageRequest, newMerchant, postOffer, postRequest } from '../support/market';
import { siteCustomer } from '../support/site';

const market = marketForEachTest();

test('check 2: a merchant with only Toyota sees the Toyota request and not the Kia one', async () => {
    const page = await market.open();
    const customer = await siteCustomer(market.server, market.browser);
    await customer.postRequest({ brandId: 'kia', model: 'Cerato', partName: 'Front bumper' });
    await customer.postRequest({ brandId: 'toyota', partName: 'Left mirror' });
    await expectParts(page, ['Left mirror']);
    await page.reload();
    await expectParts(page, ['Left mirror']);
});

test('check 3: with no requests for his brands, the feed says so', async () => {
    await postRequest(market.customer, { brandId: 'kia' });
    const page = await market.open();
    await shown(page, 'No requests for your brands yet').waitFor();
    await expectParts(page, []);
});

test('check 10: a request made 15 days ago is not listed, and the offer on it shows as expired', async () => {
    const merchant = await newMerchant(market.server);
    const old = await postRequest(market.customer, { partName: 'Gearbox' });
    const offer = await postOffer(merchant, old);
    await postRequest(market.customer, { partName: 'Left mirror' });
    await ageRequest(market.server, old, 15);
    const page = await market.open(merchant);
    await expectParts(page, ['Left mirror']);

    await openTab(page, 'offers');
    await shown(page, /^Expired/)
        .first()
        .click();
    await shown(page, 'Gearbox').first().waitFor();
    expect((await succeeded(merchant.get(`/offers/${offer.id}`))).status).toBe('expired');
});
