import { button, openTab, restartWithoutSignal, shown } from '../support/app';
import { change, say, threadOf } from '../support/deal';
import { uploadPhoto } from '../support/photos';
import { cards, marketForEachTest, savedOnPhone } from '../support/feed-app';
import { setShopStatus } from '../support/market';
import {
    bubbleOf,
    expectTick,
    field,
    meddleWithMessages,
    openThread,
    photoFile,
    pickFiles,
    visible,
    withOffer,
    writeMessage
} from '../support/offer-app';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const numbered = (count) => Array.from({ length: count }, (_, index) => `Message ${index + 1}.`);

async function inChat() {
    const deal = await withOffer(market);
    const page = await market.open(deal.merchant);
    const customer = await market.customer.connect();
    const stored = async () => (await threadOf(deal.merchant, deal.conversationId)).filter(({ event }) => !event);
    return {
        ...deal,
        page,
        customer,
        stored,
        reply: (body, fields) => say(customer, deal.conversationId, body, fields),
        expectStored: (bodies) =>
            eventually(async () => !expect((await stored()).map(({ body }) => body)).toEqual(bodies))
    };
}

test('the Chats tab shows the part, the last message and the unread count, until he reads them', async () => {
    const { page, reply, stored } = await inChat();
    await reply('Hello');
    await reply('Is it heated?');
    const tab = page.getByRole('tab', { name: 'Chats' });
    await shown(tab, '2', { exact: true }).waitFor();
    await openTab(page, 'chats');
    await page.getByLabel('Unread messages: 2').waitFor();
    expect(await cards(page, 'chat').innerText()).toMatch(/Left mirror.*Corolla.*Is it heated\?/s);

    await openThread(page);
    await eventually(async () => (await stored()).every(({ readAt }) => readAt));
    await button(page, 'Back').click();
    await page.getByLabel('Unread messages: 2').waitFor({ state: 'detached' });
    await shown(tab, '2', { exact: true }).waitFor({ state: 'detached' });
});

test('a thread pins the part and its current price, and carries text, photos, events and ticks', async () => {
    const { page, merchant, offer, customer, conversationId, reply, stored } = await inChat();
    await openThread(page);
    await change(merchant, offer, { price: 1100 });
    await shown(visible(page, 'pinned-part'), 'EGP 1,100').waitFor();
    await shown(page, 'Changed to EGP 1,100, used original').waitFor();

    await writeMessage(page, '<b>It is heated</b>');
    await expectTick(page, '<b>It is heated</b>', 'Delivered');
    customer.socket.emit('message:read', { conversationId });
    await expectTick(page, '<b>It is heated</b>', 'Read');

    await pickFiles(page, 'Send a photo from the gallery', [await photoFile()]);
    const { imageUrl } = await eventually(async () => (await stored()).find(({ kind }) => kind === 'image'));
    expect((await market.customer.get(imageUrl)).status).toBe(200);
    await reply(null, { kind: 'image', imageUrl: await uploadPhoto(market.customer) });
    await eventually(async () => (await button(page, 'Open the photo').count()) === 2);
    await button(page, 'Open the photo').first().click();
    await eventually(() =>
        page
            .getByRole('dialog')
            .locator('img')
            .evaluate((image) => image.naturalWidth === 64)
    );
});

test('a message that is too long says so and stays typed, also over a restart', async () => {
    const { page } = await inChat();
    await openThread(page);
    await field(page, 'Write a message').fill('x'.repeat(2001));
    await shown(page, 'Use at most 2000 characters.').waitFor();
    expect(await button(page, 'Send message').isDisabled()).toBe(true);
    await page.reload();
    await openThread(page);
    expect(await field(page, 'Write a message').inputValue()).toHaveLength(2001);
});

/** Scrolls to the first message, and gives every one that passed on the way, oldest first. */
async function readToTheTop(page) {
    const seen = new Set();
    await eventually(async () => {
        const text = await visible(page, 'messages').evaluate((list) => {
            list.scrollTop += list.clientHeight / 2;
            return list.textContent;
        });
        for (const body of text.match(/Message \d+\./g) ?? []) seen.add(body);
        return seen.has('Message 1.');
    }, 60_000);
    return [...seen].reverse();
}

test('older messages come as he scrolls', async () => {
    const { page, reply } = await inChat();
    for (const body of numbered(120)) await reply(body);
    await openThread(page);
    await bubbleOf(page, 'Message 120.').waitFor();
    expect(await readToTheTop(page)).toEqual(numbered(120));
});

test('after a time offline it catches up on every message and tick', async () => {
    const { page, reply, customer, conversationId } = await inChat();
    await openThread(page);
    await writeMessage(page, 'Message 1.');
    await expectTick(page, 'Message 1.', 'Delivered');
    await page.context().setOffline(true);
    await shown(page, 'You are offline').waitFor();
    await customer.socket.emitWithAck('message:read', { conversationId });
    for (const body of numbered(70).slice(1)) await reply(body);
    await page.context().setOffline(false);
    await bubbleOf(page, 'Message 70.').waitFor();
    expect(await readToTheTop(page)).toEqual(numbered(70));
    await expectTick(page, 'Message 1.', 'Read');
});

test('the outbox survives a restart and sends in order, its photo included', async () => {
    const { page, conversationId, expectStored } = await inChat();
    await openThread(page);
    await savedOnPhone(page, `"messages","${conversationId}"`);
    await page.context().setOffline(true);
    await shown(page, 'You are offline').waitFor();
    await writeMessage(page, 'First');
    await pickFiles(page, 'Take a photo and send it', [await photoFile()]);
    await savedOnPhone(page, 'photoId');
    await writeMessage(page, 'Third');
    await savedOnPhone(page, '"body":"Third"');

    await page.goto('about:blank');
    await page.context().setOffline(false);
    let isCutOff = true;
    await meddleWithMessages(page, () => isCutOff && 'lost');
    await page.goto('/app/');
    await openThread(page);
    await expectTick(page, 'Third', 'Pending');
    await expectStored([]);
    isCutOff = false;
    await expectStored(['First', '', 'Third']);
});

test('a thread that he has read opens offline after a restart', async () => {
    const { page, reply } = await inChat();
    await reply('Is it heated?');
    await openThread(page);
    await bubbleOf(page, 'Is it heated?').waitFor();
    await savedOnPhone(page, '"messages","');
    await restartWithoutSignal(page);
    await openThread(page);
    await bubbleOf(page, 'Is it heated?').waitFor();
});

test('a rate-limited message stays pending, holds its place and goes later', async () => {
    const { page, expectStored } = await inChat();
    let refusals = 0;
    let isLimited = true;
    await meddleWithMessages(page, () => isLimited && ++refusals && 'rate_limited');
    await openThread(page);
    await writeMessage(page, 'First');
    await writeMessage(page, 'Second');
    await eventually(() => refusals > 0);
    await expectTick(page, 'First', 'Pending');
    isLimited = false;
    await expectStored(['First', 'Second']);
});

test('a suspended merchant only reads; what he had queued fails with the reason, and can go once he is back', async () => {
    const { page, merchant, reply, expectStored } = await inChat();
    await openThread(page);
    await page.context().setOffline(true);
    await shown(page, 'You are offline').waitFor();
    await writeMessage(page, 'First');
    await writeMessage(page, 'Second');
    await setShopStatus(market.server, merchant, 'suspended');
    await page.context().setOffline(false);
    await expectTick(page, 'Second', 'Not sent');
    await page.getByRole('alert').filter({ hasText: 'Your shop is suspended' }).first().waitFor();
    await field(page, 'Write a message').waitFor({ state: 'detached' });
    await reply('Still there?');
    await bubbleOf(page, 'Still there?').waitFor();

    await setShopStatus(market.server, merchant, 'approved');
    await button(page, 'Remove').first().click();
    await button(page, 'Retry').click();
    await expectStored(['Still there?', 'First']);
});

test('a thousand messages over a link that keeps dropping arrive once each, in order', async () => {
    const { page, customer, expectStored } = await inChat();
    const bodies = numbered(1000);
    const clientIds = new Set();
    let tries = 0;
    await meddleWithMessages(page, ({ clientId }) => {
        clientIds.add(clientId);
        tries += 1;
        return tries % 67 === 0 ? 'lost' : tries % 59 === 0 && 'unanswered';
    });
    await openThread(page);
    await field(page, 'Write a message').evaluate(async (input, texts) => {
        const setValue = Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value').set;
        const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
        for (const text of texts) {
            setValue.call(input, text);
            input.dispatchEvent(new Event('input', { bubbles: true }));
            await nextTurn();
            document.querySelector('[aria-label="Send message"]').click();
            await nextTurn();
        }
    }, bodies);

    await eventually(() => customer.heard('message:new').length >= 1000, 200_000);
    await expectStored(bodies);
    await expectTick(page, 'Message 1000.', 'Delivered');
    expect(customer.heard('message:new').map(({ body }) => body)).toEqual(bodies);
    expect(clientIds.size).toBe(1000);
    expect(tries).toBeGreaterThan(1025);
}, 360_000);
