import { button, openTab, restartWithoutSignal, shown } from '../support/app';
import { accept, change, recordQueuedPushes, threadOf } from '../support/deal';
import { cardOf, chip, fillFeed, marketForEachTest, savedOnPhone, scrollList } from '../support/feed-app';
import { newMerchant, postOffer, postRequest } from '../support/market';
import {
    field,
    inOfferForm,
    loseNextReply,
    offersOf,
    openOfferForm,
    priceField,
    sendOffer,
    visible
} from '../support/offer-app';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const NOTE = 'Note to the customer (optional)';
let pushesTo;
beforeAll(async () => void (pushesTo = await recordQueuedPushes(market.server)));

test('two taps and the digits price a request, and he is back at his place in the feed', async () => {
    await postRequest(market.customer);
    await fillFeed(market, 15);
    const merchant = await newMerchant(market.server);
    const page = await market.open(merchant);
    await scrollList(page, 1);
    const card = cardOf(page, 'Part 7');
    await card.scrollIntoViewIfNeeded();
    const place = (await card.boundingBox()).y;

    await openOfferForm(page, 'Part 7');
    await page.keyboard.type('1250');
    await sendOffer(page);

    await shown(card, 'EGP 1,250').waitFor();
    expect((await card.boundingBox()).y).toBe(place);
    expect(await offersOf(merchant)).toMatchObject([
        { price: 1250, condition: 'used_original', warrantyDays: null, note: null }
    ]);
});

test('it echoes a price however it is typed, and says why when it will not guess', async () => {
    const { page, merchant } = await inOfferForm(market);
    for (const [typed, echo] of [
        ['١٢٥٠', 'will see EGP 1,250'],
        ['2,500', 'will see EGP 2,500'],
        ['1٣50 جنيه', 'will see EGP 1,350'],
        ['12.5', 'Whole pounds only'],
        ['1.250', 'This could be 1250']
    ]) {
        await priceField(page).fill(typed);
        await shown(page, echo).waitFor();
    }
    await button(page, 'Send offer').click();
    await priceField(page).fill('١٬٢٥٠');
    await sendOffer(page);
    expect(await offersOf(merchant)).toMatchObject([{ price: 1250, version: 1 }]);
});

test('the warranty is one tap, or typed, and an edit can clear it and the note', async () => {
    const { page, merchant } = await inOfferForm(market);
    await priceField(page).fill('900');
    await chip(page, 'Other').click();
    await page.keyboard.type('400');
    await button(page, 'Send offer').click();
    await shown(page, 'The warranty must be from 0 to 365 days.').waitFor();
    await chip(page, '30 days').click();
    await field(page, NOTE).fill('Silver');
    await sendOffer(page);
    expect(await offersOf(merchant)).toMatchObject([{ warrantyDays: 30, note: 'Silver' }]);

    await openOfferForm(page);
    await chip(page, '30 days').click();
    await field(page, NOTE).fill('');
    await sendOffer(page, 'Send changes');
    expect(await offersOf(merchant)).toMatchObject([{ warrantyDays: null, note: null, version: 2 }]);
});

test('the guide shows the market and his last price, and a slipped zero is asked about once', async () => {
    const merchant = await newMerchant(market.server);
    const part = { partName: 'Steering rack' };
    for (const price of [1000, 2000, 1500]) {
        const offer = await postOffer(merchant, await postRequest(market.customer, part), { price });
        await accept(market.customer, offer);
    }
    await postRequest(market.customer, part);
    const page = await market.open(merchant);
    await openOfferForm(page, part.partName);
    expect(await visible(page, 'price-guide').innerText()).toMatch(
        /3 public prices.*1,000.*1,500.*2,000.*last price: EGP 1,500/s
    );

    await priceField(page).fill('300');
    await button(page, 'Send offer').click();
    await shown(page, 'Is a zero missing?').waitFor();
    await button(page, 'Fix the price').click();
    await priceField(page).fill('7500');
    await button(page, 'Send offer').click();
    await shown(page, 'One zero too many?').waitFor();
    await button(page, 'Fix the price').click();
    expect(await offersOf(merchant)).toHaveLength(3);
    await sendOffer(page);
    expect((await offersOf(merchant))[0].price).toBe(7500);
});

test('offline, Send is off with a notice; the draft survives a restart and never sends itself', async () => {
    const { page, merchant } = await inOfferForm(market);
    await priceField(page).fill('1750');
    await chip(page, '7 days').click();
    await field(page, NOTE).fill('Heated');
    await savedOnPhone(page, 'Heated');
    await savedOnPhone(page, 'Left mirror');

    const { restoreSignal } = await restartWithoutSignal(page);
    await openOfferForm(page);
    await shown(page, 'Offers cannot be sent offline').waitFor();
    expect(await button(page, 'Send offer').isDisabled()).toBe(true);
    expect(await priceField(page).inputValue()).toBe('1750');

    restoreSignal();
    await eventually(() => button(page, 'Send offer').isEnabled());
    expect(await offersOf(merchant)).toEqual([]);
    await sendOffer(page);
    expect(await offersOf(merchant)).toMatchObject([{ price: 1750, warrantyDays: 7, note: 'Heated' }]);
    await openOfferForm(page);
    expect(await shown(page, 'Your unsent draft').count()).toBe(0);
});

test('a draft survives leaving the form, until he discards it', async () => {
    const { page } = await inOfferForm(market);
    await priceField(page).fill('1750');
    await button(page, 'Back').click();
    await openOfferForm(page);
    expect(await priceField(page).inputValue()).toBe('1750');
    await button(page, 'Discard').click();
    await button(page, 'Discard the draft').click();
    await eventually(async () => (await priceField(page).inputValue()) === '');
});

async function expectOneOffer(merchant, earlierPushes) {
    const offers = await offersOf(merchant);
    expect(offers).toMatchObject([{ price: 1250, version: 1 }]);
    expect(await threadOf(merchant, offers[0].conversationId)).toHaveLength(1);
    expect(await pushesTo(market.customer)).toEqual([...earlierPushes, 'offer_new']);
}

test('a double tap makes one offer, one event and one push', async () => {
    const earlierPushes = await pushesTo(market.customer);
    const { page, merchant } = await inOfferForm(market);
    await priceField(page).fill('1250');
    await button(page, 'Send offer').evaluate((send) => [send.click(), send.click()]);
    await shown(cardOf(page, 'Left mirror'), 'EGP 1,250').waitFor();
    await expectOneOffer(merchant, earlierPushes);
});

describe('after a lost reply, with no socket to tell him', () => {
    async function sendUnanswered() {
        const { page, merchant } = await inOfferForm(market);
        await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
        await page.reload();
        await openOfferForm(page);
        await loseNextReply(page, merchant, '/offers');
        await priceField(page).fill('1250');
        await button(page, 'Send offer').click();
        await shown(page, 'We could not reach the server').waitFor();
        return { page, merchant, offer: (await offersOf(merchant))[0] };
    }

    test('a retry makes one offer, one event and one push', async () => {
        const earlierPushes = await pushesTo(market.customer);
        const { page, merchant } = await sendUnanswered();
        await sendOffer(page);
        await expectOneOffer(merchant, earlierPushes);
    });

    test('a changed price is not taken for a repeat', async () => {
        const { page, merchant } = await sendUnanswered();
        await priceField(page).fill('1300');
        await sendOffer(page);
        expect(await offersOf(merchant)).toMatchObject([{ price: 1300, version: 2 }]);
    });

    test('a retry finds the offer that the customer has accepted meanwhile', async () => {
        const { page, offer } = await sendUnanswered();
        await accept(market.customer, offer);
        await sendOffer(page);
        await openTab(page, 'offers');
        await shown(cardOf(page, 'Left mirror', 'offer'), 'Accepted').waitFor();
    });

    test('a retry does not pass off an offer that has ended as sent', async () => {
        const { page, merchant, offer } = await sendUnanswered();
        await change(merchant, offer, { status: 'withdrawn' });
        await button(page, 'Send offer').click();
        await shown(page, 'that offer is now: Withdrawn').waitFor();
        await sendOffer(page);
        expect((await offersOf(merchant)).map(({ status }) => status)).toEqual(['sent', 'withdrawn']);
    });
});

test.each([
    ['as it happens', true],
    ['when he sends, if no event reached him', false]
])('he is told that the request was taken %s', async (_, hasSocket) => {
    const { page, merchant, request } = await inOfferForm(market);
    if (!hasSocket) {
        await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
        await page.reload();
        await Promise.all([page.waitForResponse(`**/requests/${request.id}`), openOfferForm(page)]);
    }
    await priceField(page).fill('1250');
    await accept(market.customer, await postOffer(await newMerchant(market.server), request));
    if (!hasSocket) await button(page, 'Send offer').click();
    await shown(page, 'This request is no longer open').waitFor();
    await eventually(() => button(page, 'Send offer').isDisabled());
    expect(await offersOf(merchant)).toEqual([]);
});
