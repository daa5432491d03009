import { button, openApp, openTab, shown } from '../support/app';
import { launchBrowser } from '../support/browser';
import { succeeded } from '../support/client';
import { threadOf } from '../support/deal';
import { cardOf } from '../support/feed-app';
import { newMerchant, postOffer, signIn } from '../support/market';
import { offersOf, openOfferForm, priceField, sendOffer } from '../support/offer-app';
import { startRelay } from '../support/relay';
import { startServer } from '../support/server';
import { siteCustomer } from '../support/site';

let relay, server, browser, customer, merchant, page;

beforeAll(async () => {
    relay = await startRelay();
    server = await startServer(relay.pushSettings);
    server.beforeStop(relay.stop);
    browser = await launchBrowser(server);
    customer = await siteCustomer(server, browser);
});
beforeEach(async () => {
    merchant = await newMerchant(server);
    page = await openApp(server, browser, merchant);
});
afterEach(() => page.context().close());
afterAll(() => server.stop());

/** A request posted on the website, in a feed that has it on top. */
async function requestFor(partName) {
    const request = await customer.postRequest({ partName });
    await page.reload();
    return request;
}

test('check 4: a price of 1250 makes a sent offer, a public listing, a push and a chat event', async () => {
    const customersPhone = await signIn(server, customer.identifier);
    await succeeded(customersPhone.put('/me/push-token', { token: 'customer-phone' }));
    await requestFor('Left mirror');
    await openOfferForm(page);
    await page.keyboard.type('1250');
    await page.getByRole('radio', { name: 'Used original' }).click();
    await sendOffer(page);

    const offers = await offersOf(merchant);
    expect(offers).toMatchObject([{ status: 'sent', price: 1250, condition: 'used_original' }]);
    await openTab(page, 'listings');
    await shown(cardOf(page, 'Left mirror', 'listing'), 'EGP 1,250').waitFor();
    const push = await relay.waitForPush(({ token }) => token === 'customer-phone');
    expect(push.data.offerId).toBe(offers[0].id);
    await customer.openChat(offers[0].conversationId);
    await shown(customer.page, 'Offered EGP 1,250, used original').waitFor();
});

test('check 5: pricing again opens the form prefilled, updates the same offer and adds an event', async () => {
    const request = await customer.postRequest({ partName: 'Radiator' });
    const offer = await postOffer(merchant, request, { condition: 'new', warrantyDays: 14, note: 'With its fan' });
    await page.reload();
    await openOfferForm(page, 'Radiator');
    expect(await priceField(page).inputValue()).toBe('1250');
    await page.getByRole('radio', { name: 'New', checked: true }).waitFor();
    await page.getByRole('checkbox', { name: '14 days', checked: true }).waitFor();
    await priceField(page).fill('1100');
    await sendOffer(page, 'Send changes');

    expect(await offersOf(merchant)).toMatchObject([{ id: offer.id, price: 1100, version: 2, note: 'With its fan' }]);
    const events = (await threadOf(merchant, offer.conversationId)).map(({ event }) => [event.type, event.price]);
    expect(events).toEqual([
        ['offered', 1250],
        ['changed', 1100]
    ]);
});

test('check 6: a price that is empty or 0 shows an error, and nothing is saved', async () => {
    await requestFor('Gearbox');
    await openOfferForm(page, 'Gearbox');
    await button(page, 'Send offer').click();
    await shown(page, 'Type the price.').waitFor();
    await priceField(page).fill('0');
    await button(page, 'Send offer').click();
    await shown(page, 'The price must be from 1 to 10,000,000 pounds.').waitFor();
    expect(await offersOf(merchant)).toEqual([]);
});

test("check 7: when the customer accepts another merchant's offer, his shows as rejected and its listing is hidden", async () => {
    const request = await requestFor('Bonnet');
    const offer = await postOffer(merchant, request);
    const rivals = await postOffer(await newMerchant(server), request, { price: 1100 });
    await openTab(page, 'offers');
    await shown(cardOf(page, 'Bonnet', 'offer'), 'Sent').waitFor();
    await customer.acceptOffer(rivals);
    await shown(cardOf(page, 'Bonnet', 'offer'), 'Rejected').waitFor();
    expect(await server.sql('select state from public_listings where id = $1', [offer.id])).toEqual([
        { state: 'hidden' }
    ]);
});

test('check 8: an accepted offer marked "Sold" is sold, and its request stays fulfilled', async () => {
    const request = await requestFor('Alternator');
    await customer.acceptOffer(await postOffer(merchant, request));
    await openTab(page, 'offers');
    await button(page, 'Sold').click();
    await button(page, 'Yes, it is sold').click();
    await page.getByRole('radio', { name: 'Sold 1' }).waitFor();
    expect(await offersOf(merchant)).toMatchObject([{ status: 'sold' }]);
    expect(await server.sql('select status from part_requests where id = $1', [request.id])).toEqual([
        { status: 'fulfilled' }
    ]);
});
