import { button, openTab, restartWithoutSignal, shown } from '../support/app';
import { accept, change, decline } from '../support/deal';
import { cardOf, cards, marketForEachTest, savedOnPhone } from '../support/feed-app';
import { ageRequest, newMerchant, postOffer, postRequest } from '../support/market';
import { loseNextReply, offersOf, openOffer, priceField, sendOffer, visible, withOffer } from '../support/offer-app';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const group = (page, name) => page.getByRole('radio', { name, exact: true });
const panel = (page) => visible(page, 'offer-panel');

test('offers are grouped by state with counts, which follow the customer live', async () => {
    const { customer, server } = market;
    const merchant = await newMerchant(server);
    const page = await market.open(merchant);
    await openTab(page, 'offers');
    await shown(page, 'No offers yet').waitFor();

    const offerOn = async (partName) => postOffer(merchant, await postRequest(customer, { partName }));
    await ageRequest(server, { id: (await offerOn('Bonnet')).requestId }, 15);
    const [mirror, door, gearbox] = [await offerOn('Mirror'), await offerOn('Door'), await offerOn('Gearbox')];
    await group(page, 'Sent 3').click();
    await decline(customer, door);
    await accept(customer, gearbox);
    await decline(customer, gearbox);
    await accept(customer, mirror);
    await shown(page, 'No offers in this state').waitFor();

    const groups = { 'Accepted 1': 'Mirror', 'Rejected 1': 'Door', 'Not sold 1': 'Gearbox', 'Expired 1': 'Bonnet' };
    for (const [name, partName] of Object.entries(groups)) {
        await group(page, name).click();
        await cardOf(page, partName, 'offer').waitFor();
        expect(await cards(page, 'offer').count()).toBe(1);
    }
    await group(page, 'All 4').waitFor();
});

test('an offer opens with its price history, and can be edited, withdrawn and priced again', async () => {
    const { merchant } = await withOffer(market, { note: 'Silver' });
    const page = await market.open(merchant);
    await openOffer(page);
    await button(page, 'Edit offer').click();
    await priceField(page).fill('1100');
    await sendOffer(page, 'Send changes');
    await shown(panel(page), 'EGP 1,100').waitFor();
    await shown(page, 'Offered EGP 1,250, used original').waitFor();
    await shown(page, 'Changed to EGP 1,100, used original').waitFor();

    await button(page, 'Withdraw').click();
    await button(page, 'Cancel').click();
    expect(await offersOf(merchant)).toMatchObject([{ status: 'sent' }]);
    await button(page, 'Withdraw').click();
    await button(page, 'Yes, withdraw it').click();
    await button(page, 'Price again').click();
    expect(await priceField(page).inputValue()).toBe('1100');
    await priceField(page).fill('1000');
    await sendOffer(page);
    await shown(panel(page), 'EGP 1,000').waitFor();
    expect(await offersOf(merchant)).toMatchObject([
        { status: 'sent', price: 1000, note: 'Silver' },
        { status: 'withdrawn', price: 1100 }
    ]);
});

test('Not sold asks first, reopens the request and lets him price it again', async () => {
    const { merchant, offer } = await withOffer(market);
    const page = await market.open(merchant);
    await openOffer(page);
    await accept(market.customer, offer);
    await button(page, 'Not sold').click();
    expect(await button(page, 'Edit offer').count()).toBe(0);
    await button(page, 'Yes, it was not sold').click();
    await button(page, 'Price again').waitFor();
    expect(await offersOf(merchant)).toMatchObject([{ status: 'not_sold' }]);
});

test('an offer accepted while he edits it keeps its terms, and he is told', async () => {
    const { merchant, offer } = await withOffer(market);
    const page = await market.open(merchant);
    await openOffer(page);
    await button(page, 'Edit offer').click();
    await priceField(page).fill('2000');
    await accept(market.customer, offer);
    await shown(page, 'The customer has accepted your offer').waitFor();
    expect(await page.getByRole('button', { name: /^Send (offer|changes)/ }).isDisabled()).toBe(true);
});

test('marking Sold again after a lost reply succeeds', async () => {
    const { merchant, offer } = await withOffer(market);
    await accept(market.customer, offer);
    const page = await market.open(merchant);
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.reload();
    await openTab(page, 'offers');
    await loseNextReply(page, merchant, `/offers/${offer.id}`);
    for (const outcome of ['We could not reach the server', 'Marked as sold']) {
        await button(page, 'Sold').click();
        await button(page, 'Yes, it is sold').click();
        await shown(page, outcome).waitFor();
    }
    await group(page, 'Sold 1').waitFor();
});

test('offline, his offers still open, and they catch up when the signal returns', async () => {
    const { merchant, offer } = await withOffer(market);
    const page = await market.open(merchant);
    await openTab(page, 'offers');
    await savedOnPhone(page, offer.conversationId);
    const { restoreSignal } = await restartWithoutSignal(page);
    await openOffer(page);
    await eventually(() => button(page, 'Withdraw').isDisabled());
    await change(merchant, offer, { price: 999 });
    restoreSignal();
    await shown(panel(page), 'EGP 999').waitFor();
});
