import sharp from 'sharp';
import { button, shown } from '../support/app';
import { marketForEachTest, savedOnPhone } from '../support/feed-app';
import {
    inOfferForm,
    offersOf,
    openOfferForm,
    photoFile,
    pickFiles,
    priceField,
    sendOffer,
    visible
} from '../support/offer-app';
import { plainImage } from '../support/photos';
import { eventually } from '../support/wait';

const market = marketForEachTest();

async function sizesSent(merchant) {
    const [{ photoUrls }] = await offersOf(merchant);
    const sizeOf = async (url) => {
        const { width, height } = await sharp((await merchant.get(url)).bytes).metadata();
        return `${width}x${height}`;
    };
    return Promise.all(photoUrls.map(sizeOf));
}

const keptCount = (page) => page.evaluate(async () => (await (await caches.open('kept-photos')).keys()).length);

async function inPricedForm() {
    const opened = await inOfferForm(market);
    await priceField(opened.page).fill('1250');
    return opened;
}

test('photos go upright, shrunk to 1600 px and never enlarged, four at most, in the order chosen', async () => {
    const { page, merchant } = await inPricedForm();
    await shown(page, 'The first photo will be public').waitFor();
    await pickFiles(page, 'Camera', [await photoFile(2400, 1800, 6)]);
    await visible(page, 'offer-photo').waitFor();
    const kept = await page
        .getByTestId('offer-photo')
        .locator('img')
        .evaluate(async (image) => {
            await image.decode();
            return [image.naturalWidth, image.naturalHeight];
        });
    expect(kept).toEqual([1200, 1600]);

    const png = { name: 'part.png', mimeType: 'image/png', buffer: await plainImage(300, 200).png().toBuffer() };
    await pickFiles(page, 'Gallery', [png, await photoFile(2000, 1000), await photoFile(), await photoFile(10, 10)]);
    await shown(page, 'At most 4 photos').waitFor();
    await sendOffer(page);
    expect(await sizesSent(merchant)).toEqual(['1200x1600', '300x200', '1600x800', '64x48']);
    await eventually(async () => (await keptCount(page)) === 0);

    await openOfferForm(page);
    await button(page, 'Remove photo 1').click();
    await sendOffer(page, 'Send changes');
    expect(await sizesSent(merchant)).toEqual(['300x200', '1600x800', '64x48']);
});

test('a file that is no photo is refused with a reason, and the form stays filled in', async () => {
    const { page } = await inPricedForm();
    await pickFiles(page, 'Gallery', [{ name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no photo') }]);
    await shown(page, 'This file is not a photo').waitFor();
    expect(await visible(page, 'offer-photo').count()).toBe(0);
    expect(await priceField(page).inputValue()).toBe('1250');
});

test('an upload shows its progress, a failed one offers Retry, and Send waits for it', async () => {
    const { page, merchant } = await inPricedForm();
    const held = [];
    await page.route('**/media', (route) => void held.push(route));
    await pickFiles(page, 'Gallery', [await photoFile()]);
    await page.getByRole('progressbar', { name: 'Uploading the photo' }).waitFor();
    await (await eventually(() => held[0])).abort();
    await button(page, 'Retry photo 1').click();
    await button(page, 'Send offer').click();
    const retry = await eventually(() => held[1]);
    expect(await offersOf(merchant)).toEqual([]);
    await retry.continue();
    await priceField(page).waitFor({ state: 'detached' });
    expect(await sizesSent(merchant)).toEqual(['64x48']);
});

test('a price corrected while Send waits for a photo is not overtaken by the old one', async () => {
    const { page, merchant } = await inPricedForm();
    const held = [];
    await page.route('**/media', (route) => void held.push(route));
    await pickFiles(page, 'Gallery', [await photoFile()]);
    await button(page, 'Send offer').click();
    await priceField(page).fill('2500');
    await (await eventually(() => held[0])).continue();
    await shown(page, 'so it has not gone').waitFor();
    await sendOffer(page);
    expect(await offersOf(merchant)).toMatchObject([{ price: 2500, version: 1 }]);
});

test('the offer goes without a failed photo only if he confirms', async () => {
    const { page, merchant } = await inPricedForm();
    await pickFiles(page, 'Gallery', [await photoFile(80, 60)]);
    await savedOnPhone(page, '/media/');
    await page.route('**/media', (route) => route.abort());
    await pickFiles(page, 'Gallery', [await photoFile()]);
    await button(page, 'Retry photo 2').waitFor();

    await button(page, 'Send offer').click();
    await shown(page, '1 photo did not upload').waitFor();
    await button(page, 'Go back and retry').click();
    expect(await offersOf(merchant)).toEqual([]);
    await button(page, 'Send offer').click();
    await sendOffer(page, 'Send anyway');
    expect(await sizesSent(merchant)).toEqual(['80x60']);
});

test("a draft's photo survives a restart, and is uploaded again if the server has cleared it", async () => {
    const { page, merchant } = await inPricedForm();
    await pickFiles(page, 'Gallery', [await photoFile()]);
    await savedOnPhone(page, '/media/');
    await market.server.sql('update photos set clear_at = now() where owner_id = $1', [merchant.id]);
    await page.reload();
    await openOfferForm(page);
    await visible(page, 'offer-photo').locator('img').waitFor();
    await sendOffer(page);
    expect(await sizesSent(merchant)).toEqual(['64x48']);
});

test('a photo taken offline is uploaded when the signal returns, and erased at sign-out', async () => {
    const { page, merchant } = await inPricedForm();
    await page.context().setOffline(true);
    await shown(page, 'Offers cannot be sent offline').waitFor();
    await pickFiles(page, 'Camera', [await photoFile()]);
    await visible(page, 'offer-photo').waitFor();
    await page.context().setOffline(false);
    await savedOnPhone(page, '/media/');
    expect(await offersOf(merchant)).toEqual([]);

    await button(page, 'Back').click();
    await button(page, 'Profile').click();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await eventually(async () => (await keptCount(page)) === 0);
});
