import { button, shown } from '../support/app';
import { uploadPhoto } from '../support/photos';
import { feedIds } from '../support/feed';
import {
    cardOf,
    cards,
    chip,
    expectParts,
    fillFeed,
    marketForEachTest,
    openFromMenu,
    savedOnPhone,
    scrollList
} from '../support/feed-app';
import { newMerchant, postOffer, postRequest, setShopStatus } from '../support/market';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const ask = (partName, fields = {}) => postRequest(market.customer, { partName, ...fields });

test('filters by brand and by not yet priced, and remembers both', async () => {
    const merchant = await newMerchant(market.server, { brandIds: ['toyota', 'kia'] });
    await postOffer(merchant, await ask('Gearbox'));
    await ask('Bonnet');
    await ask('Radiator', { brandId: 'kia', model: 'Cerato' });
    const page = await market.open(merchant);
    await expectParts(page, ['Radiator', 'Bonnet', 'Gearbox']);
    expect(await cardOf(page, 'Gearbox').innerText()).toContain('Your price: EGP\u00a01,250');
    const third = await cardOf(page, 'Gearbox').boundingBox();
    expect(third.y + third.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);

    await chip(page, 'Toyota').click();
    await expectParts(page, ['Bonnet', 'Gearbox']);
    await chip(page, 'Not priced yet').click();
    await savedOnPhone(page, '"unpriced":true');
    await page.reload();
    await expectParts(page, ['Bonnet']);
});

test('many brands fold into one chip, and a dropped brand stops filtering at once', async () => {
    const merchant = await newMerchant(market.server, { brandIds: ['toyota', 'kia', 'nissan', 'hyundai'] });
    await ask('Bonnet');
    await ask('Radiator', { brandId: 'kia' });
    const page = await market.open(merchant);
    await button(page, 'Brand').click();
    await page.getByRole('radio', { name: 'Kia' }).click();
    await expectParts(page, ['Radiator']);
    await merchant.patch('/merchant', { brandIds: ['toyota'] });
    await expectParts(page, ['Bonnet']);
});

test('searches in either script, and leads back from no match', async () => {
    await ask('Gearbox');
    await ask('Left mirror');
    const page = await market.open();
    await button(page, 'Search').click();
    await page.getByLabel('Part, model or brand').fill('فتيس كورولا');
    await expectParts(page, ['Gearbox']);
    await page.getByLabel('Part, model or brand').fill('radiator');
    await button(page, 'Show all requests').click();
    await expectParts(page, ['Left mirror', 'Gearbox']);
});

test('skips by button or swipe, with Undo and a review screen', async () => {
    const merchant = await newMerchant(market.server);
    await ask('Gearbox');
    const bonnet = await ask('Bonnet');
    const page = await market.open(merchant);
    await button(cardOf(page, 'Bonnet'), "Don't have it").click();
    await expectParts(page, ['Gearbox']);
    await button(page, 'Undo').click();
    await expectParts(page, ['Bonnet', 'Gearbox']);

    const { x, y } = await cardOf(page, 'Gearbox').boundingBox();
    await page.mouse.move(x + 40, y + 40);
    await page.mouse.down();
    await page.mouse.move(x + 260, y + 40, { steps: 8 });
    await page.mouse.up();
    await expectParts(page, ['Bonnet']);
    await eventually(async () => String(await feedIds(merchant)) === bonnet.id);

    await page.reload();
    await openFromMenu(page, 'skipped');
    await button(cardOf(page, 'Gearbox'), 'Bring back').click();
    await shown(page, 'Nothing skipped').waitFor();
    await button(page, 'Back').click();
    await expectParts(page, ['Bonnet', 'Gearbox']);
});

test('a half that he notes marks and filters the requests that match it', async () => {
    await ask('Rear bumper');
    await ask('Front bumper');
    const page = await market.open();
    await openFromMenu(page, 'halves');
    await button(page, 'Add a half').click();
    await page.getByLabel('Model').fill('كورولا');
    await page.getByLabel('From year').fill('٢٠١٤');
    await page.getByLabel('To year').fill('2010');
    await button(page, 'Save').click();
    await page.getByRole('alert').waitFor();
    await page.getByLabel('To year').fill('2016');
    await button(page, 'Save').click();
    await shown(page, '2014–2016').waitFor();
    await button(page, 'Back').click();
    await cardOf(page, 'Front bumper').getByText('Matches your half').waitFor();
    await chip(page, 'My halves').click();
    await expectParts(page, ['Front bumper']);

    await openFromMenu(page, 'halves');
    await button(page, 'Remove Toyota كورولا').click();
    await button(page, 'Remove').click();
    await shown(page, 'Which cars do you have as halves?').waitFor();
    await button(page, 'Back').click();
    await expectParts(page, ['Front bumper', 'Rear bumper']);
});

test('the detail shows the note, copies the VIN and opens photos full screen', async () => {
    const photoUrls = [await uploadPhoto(market.customer), await uploadPhoto(market.customer)];
    await ask('Gearbox', { description: 'Automatic, 1.6', vin: 'JTDBR32E720123456', photoUrls });
    const page = await market.open(undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
    await shown(page, 'Gearbox').click();
    await shown(page, 'Automatic, 1.6').waitFor();
    await button(page, 'Copy the VIN').click();
    await shown(page, 'VIN copied').waitFor();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('JTDBR32E720123456');
    await button(page, 'Photo 1 of 2').click();
    await button(page, 'Next photo').click();
    await page.getByRole('dialog').getByText('Photo 2 of 2').waitFor();
});

test('the waiting notice gives way to the feed, and the feed to a suspension', async () => {
    const merchant = await newMerchant(market.server, { status: 'pending' });
    await ask('Gearbox');
    const page = await market.open(merchant);
    await shown(page, 'Your shop is waiting for approval').waitFor();
    await setShopStatus(market.server, merchant, 'approved');
    await expectParts(page, ['Gearbox']);
    await setShopStatus(market.server, merchant, 'suspended');
    await shown(page, 'Your shop is suspended').waitFor();
    await expectParts(page, []);
});

test('a failed load offers Retry', async () => {
    await ask('Gearbox');
    const page = await market.open();
    await expectParts(page, ['Gearbox']);
    await page.route('**/requests?*', (route) => route.fulfill({ status: 503 }));
    await button(page, 'Search').click();
    await page.getByLabel('Part, model or brand').fill('gearbox');
    await button(page, 'Retry').waitFor();
    await page.unrouteAll();
    await button(page, 'Retry').click();
    await expectParts(page, ['Gearbox']);
});

test('pricing a request far down the feed leaves him at the same spot', async () => {
    const merchant = await newMerchant(market.server);
    await ask('Oldest');
    await fillFeed(market, 19);
    const page = await market.open(merchant);
    await cardOf(page, 'Part 2').waitFor();
    await scrollList(page, 1.5);
    const card = cardOf(page, 'Part 9');
    await card.scrollIntoViewIfNeeded();
    const place = await card.boundingBox();
    await card.getByText('Part 9').click();
    await postOffer(merchant, { id: (await feedIds(merchant))[8] });
    await button(page, 'Edit price').waitFor();
    await button(page, 'Back').click();
    await button(card, 'Edit').waitFor();
    expect(await card.boundingBox()).toEqual(place);
});

test('scrolling 2,000 cards keeps fewer than 60 mounted', async () => {
    await ask('Oldest');
    await fillFeed(market, 1999);
    const page = await market.open();
    let most = 0;
    await eventually(async () => {
        await scrollList(page, 8);
        most = Math.max(most, await page.getByTestId('request-card').count());
        return (await cards(page).filter({ hasText: 'Oldest' }).count()) === 1;
    }, 170_000);
    expect(most).toBeLessThan(60);
}, 200_000);
