import { button, shown } from '../support/app';
import { everyItem, threadOf } from '../support/deal';
import { cardOf, marketForEachTest } from '../support/feed-app';
import { newMerchant } from '../support/market';
import { expectTick, writeMessage } from '../support/offer-app';
import { siteCustomer } from '../support/site';

const market = marketForEachTest();

test('check 9: a message sent in airplane mode shows as pending, and as delivered after reconnecting', async () => {
    const question = 'Is the mirror heated?';
    const customer = await siteCustomer(market.server, market.browser);
    await customer.postRequest();
    const merchant = await newMerchant(market.server);
    const page = await market.open(merchant);
    await shown(cardOf(page, 'Left mirror'), 'Left mirror').click();
    await button(page, 'Message customer').click();
    await shown(page, 'No messages yet').waitFor();
    const [conversation] = await everyItem(merchant, '/conversations');

    await page.context().setOffline(true);
    await shown(page, 'You are offline').waitFor();
    await writeMessage(page, question);
    await expectTick(page, question, 'Pending');
    expect(await threadOf(merchant, conversation.id)).toEqual([]);

    await page.context().setOffline(false);
    await expectTick(page, question, 'Delivered');
    await customer.openChat(conversation.id);
    await shown(customer.page, question).waitFor();
    await expectTick(page, question, 'Read');
});
