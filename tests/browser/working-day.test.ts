import { button, shown, wordsIn } from '../support/app';
import { wholeFeed } from '../support/feed';
import { cardOf, marketForEachTest } from '../support/feed-app';
import { newMerchant, postRequest } from '../support/market';
import { eventually } from '../support/wait';

const market = marketForEachTest();
const { feed, offers } = wordsIn('ar');
const inArabicDigits = (number) => number.toLocaleString('ar-EG');

test('a merchant works through 50 requests in Arabic, pricing ten and skipping the rest, and loses none', async () => {
    const numbers = Array.from({ length: 50 }, (_, at) => 101 + at);
    for (const number of numbers.toReversed()) await postRequest(market.customer, { partName: `مراية ${number}` });
    const merchant = await newMerchant(market.server);
    const page = await market.open(merchant, { language: 'ar' });

    for (const number of numbers) {
        const card = cardOf(page, `مراية ${number}`);
        if (number % 5 !== 0) {
            await card.getByText(feed.skip).click();
            continue;
        }
        await card.getByText(feed.addPrice).click();
        await page.getByRole('textbox', { name: offers.price }).fill(inArabicDigits(number * 10));
        await button(page, offers.send).click();
        await shown(card, feed.edit).waitFor();
    }

    await eventually(async () => (await wholeFeed(merchant, { skipped: true })).length === 40);
    const left = (await wholeFeed(merchant)).map(({ partName, myOffer }) => [partName, myOffer?.price]);
    expect(left).toEqual(
        numbers.filter((number) => number % 5 === 0).map((number) => [`مراية ${number}`, number * 10])
    );
}, 240_000);
