import { button, openTab, shown, wordsIn } from '../support/app';
import { accessibilityFaults } from '../support/browser';
import { uploadPhoto } from '../support/photos';
import { corollaHalf } from '../support/feed';
import { cardOf, marketForEachTest, openFromMenu } from '../support/feed-app';
import { ageRequest, newMerchant, postOffer, postRequest } from '../support/market';

const market = marketForEachTest();

test.each([
    ['ar', 'light', 390],
    ['ar', 'dark', 320],
    ['en', 'light', 320],
    ['en', 'dark', 390]
])('the feed and Public parts meet WCAG AA in %s, %s, %i wide', async (language, colorScheme, width) => {
    const { server, customer } = market;
    const { common, feed, listings } = wordsIn(language);
    const merchant = await newMerchant(server, { brandIds: ['toyota', 'kia'], halves: [corollaHalf()] });
    const ask = (partName, fields = {}) =>
        postRequest(customer, { partName, brandId: 'kia', model: 'Cerato', ...fields });
    await merchant.put(`/requests/${(await ask('Bonnet')).id}/skip`);
    await ageRequest(server, await ask('فتيس أوتوماتيك كامل بالكونفرتر والضفيرة', { model: 'سيراتو' }), 13);
    await postOffer(merchant, await ask('Radiator'), { warrantyDays: 30 });
    const details = {
        description: 'كهربا وبإشارة',
        vin: 'JTDBR32E720123456',
        photoUrls: [await uploadPhoto(customer)]
    };
    await postRequest(customer, { partName: 'مراية شمال', ...details });
    const page = await market.open(merchant, { language, colorScheme, viewport: { width, height: 844 } });
    const faults = [];
    const check = async (landmark) => {
        await landmark.waitFor();
        faults.push(...(await accessibilityFaults(page)));
    };
    const back = () => button(page, common.back).click();

    await check(cardOf(page, 'Radiator'));
    await shown(page, 'مراية شمال').click();
    await check(button(page, feed.copyVin));
    await back();
    await openFromMenu(page, 'skipped', language);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await check(cardOf(page, 'Bonnet'));
    await back();
    await openFromMenu(page, 'halves', language);
    await button(page, feed.addHalf).click();
    await check(button(page, common.save));
    await button(page, common.cancel).click();
    await back();
    await openTab(page, 'listings', language);
    await check(cardOf(page, 'Radiator', 'listing'));
    await cardOf(page, 'Radiator', 'listing').click();
    await check(button(page, listings.share));
    expect(faults).toEqual([]);
});
