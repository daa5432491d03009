import { button, openTab, wordsIn } from '../support/app';
import { accessibilityFaults } from '../support/browser';
import { accept, say } from '../support/deal';
import { cards, marketForEachTest } from '../support/feed-app';
import { postOffer, postRequest } from '../support/market';
import {
    openOffer,
    openOfferForm,
    openThread,
    photoFile,
    pickFiles,
    priceField,
    visible,
    withOffer,
    writeMessage
} from '../support/offer-app';

const market = marketForEachTest();

test.each([
    ['en', 'light'],
    ['en', 'dark'],
    ['ar', 'light'],
    ['ar', 'dark']
])('pricing and chat meet WCAG AA and fit 320 px, in %s, %s', async (language, colorScheme) => {
    const { common, offers, chat } = wordsIn(language);
    const { merchant, conversationId } = await withOffer(market, { warrantyDays: 30, note: 'Silver' });
    await accept(market.customer, await postOffer(merchant, await postRequest(market.customer), { price: 10_000_000 }));
    await say(await market.customer.connect(), conversationId, 'المراية فيها سخان؟');
    await postRequest(market.customer, { partName: 'Left mirror', description: 'Heated' });
    const page = await market.open(merchant, { language, colorScheme, viewport: { width: 320, height: 640 } });
    const expectSound = async () => {
        expect(await accessibilityFaults(page)).toEqual([]);
        expect(await page.evaluate(() => document.body.scrollWidth)).toBe(320);
    };

    await openOfferForm(page, 'Left mirror', language);
    await priceField(page, language).fill('1250');
    await page.route('**/media', (route) => route.abort());
    await pickFiles(page, offers.photos.gallery, [await photoFile()]);
    await visible(page, 'offer-photo').getByText(common.retry).waitFor();
    await visible(page, 'price-guide').waitFor();
    await expectSound();
    await button(page, common.back).click();

    await openTab(page, 'offers', language);
    await cards(page, 'offer').first().waitFor();
    await expectSound();
    await openOffer(page, '1,250', language);
    await visible(page, 'message').waitFor();
    await expectSound();
    await button(page, common.back).click();

    await openTab(page, 'chats', language);
    await cards(page, 'chat').first().waitFor();
    await expectSound();
    await openThread(page, language);
    await writeMessage(page, 'Yes', language);
    await page.getByText(chat.ticks.delivered, { exact: true }).waitFor();
    await expectSound();
});
