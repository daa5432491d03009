import { button, restartWithoutSignal, shown } from '../support/app';
import { accept } from '../support/deal';
import { feedIds } from '../support/feed';
import { cardOf, chip, expectParts, fillFeed, marketForEachTest, savedOnPhone } from '../support/feed-app';
import { newMerchant, postOffer, postRequest } from '../support/market';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const ask = (partName, fields = {}) => postRequest(market.customer, { partName, ...fields });

async function giveToRival(request) {
    await accept(market.customer, await postOffer(await newMerchant(market.server), request));
}

test('new requests wait behind a button, and a taken one greys out, with no card moving', async () => {
    await ask('Bonnet');
    const gearbox = await ask('Gearbox');
    const page = await market.open();
    await expectParts(page, ['Gearbox', 'Bonnet']);
    const place = await cardOf(page, 'Bonnet').boundingBox();
    for (const partName of ['Door', 'Boot', 'Axle']) await ask(partName);
    await button(page, '3 new requests').waitFor();
    await giveToRival(gearbox);
    await cardOf(page, 'Gearbox').getByText('No longer open').waitFor();
    expect(await cardOf(page, 'Bonnet').boundingBox()).toEqual(place);

    await button(page, '3 new requests').click();
    await expectParts(page, ['Axle', 'Boot', 'Door', 'Gearbox', 'Bonnet']);
    expect((await cardOf(page, 'Axle').boundingBox()).y).toBeGreaterThan(100);
});

test('a reconnect catches up on what came and went, and sends the skips made without signal', async () => {
    const merchant = await newMerchant(market.server);
    await ask('Bonnet');
    const gearbox = await ask('Gearbox');
    const page = await market.open(merchant);
    await expectParts(page, ['Gearbox', 'Bonnet']);
    await page.context().setOffline(true);
    await shown(page, /Offline/).waitFor();
    await button(cardOf(page, 'Bonnet'), "Don't have it").click();
    const door = await ask('Door');
    await giveToRival(gearbox);
    await page.context().setOffline(false);

    await cardOf(page, 'Gearbox').getByText('No longer open').waitFor();
    await button(page, '1 new request').click();
    await expectParts(page, ['Door', 'Gearbox']);
    await eventually(async () => String(await feedIds(merchant)) === door.id);
});

test('after a long gap the button reads the feed afresh, so that nothing between is lost', async () => {
    await ask('Bonnet');
    const page = await market.open();
    await expectParts(page, ['Bonnet']);
    await page.context().setOffline(true);
    await shown(page, /Offline/).waitFor();
    await fillFeed(market, 60);
    await page.context().setOffline(false);
    await button(page, '50+ new requests').click();
    await shown(page, 'Part 1', { exact: true }).waitFor();
    expect(await cardOf(page, 'Bonnet').count()).toBe(0);
});

test('a line parts what is new since the last visit from what he has seen', async () => {
    await ask('Bonnet');
    const page = await market.open();
    await savedOnPhone(page, 'Bonnet');
    await page.goto('about:blank');
    await ask('Gearbox');
    await page.goto('/app/');
    await expectParts(page, ['Gearbox', 'Bonnet']);
    const { y } = await shown(page, 'New since your last visit').boundingBox();
    expect(y).toBeGreaterThan((await cardOf(page, 'Gearbox').boundingBox()).y);
    expect(y).toBeLessThan((await cardOf(page, 'Bonnet').boundingBox()).y);
});

test('after a restart without signal the feed, its filters and an opened detail still show', async () => {
    const merchant = await newMerchant(market.server);
    await postOffer(merchant, await ask('Bonnet'));
    await ask('Gearbox', { description: 'Automatic, 1.6' });
    const page = await market.open(merchant);
    await shown(page, 'Gearbox').click();
    await savedOnPhone(page, 'Automatic, 1.6');
    await restartWithoutSignal(page);
    await shown(page, /Offline\. Last updated \d/).waitFor();
    await expectParts(page, ['Gearbox', 'Bonnet']);
    await chip(page, 'Not priced yet').click();
    await expectParts(page, ['Gearbox']);
    await shown(page, 'Gearbox').click();
    await shown(page, 'Automatic, 1.6').waitFor();

    await page.clock.setFixedTime(Date.now() + 15 * 24 * 3600_000);
    await button(page, 'Back').click();
    await chip(page, 'Not priced yet').click();
    await cardOf(page, 'Gearbox').getByText('Expired').waitFor();
});
