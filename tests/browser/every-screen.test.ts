import { sampleAccounts } from '../../src/services/sample/sample-accounts';
import { button, openApp, openTab, restartWithoutSignal, shown, wordsIn } from '../support/app';
import { launchBrowser } from '../support/browser';
import { cardOf, cards, openFromMenu, savedOnPhone } from '../support/feed-app';
import { inspectScreen } from '../support/inspection';
import { codeAfter, newMerchant, newPhone, postRequest, setShopStatus, signIn } from '../support/market';
import { field, openOfferForm, photoFile, pickFiles, priceField, visible, writeMessage } from '../support/offer-app';
import { startServer } from '../support/server';
import { fillShopSetup } from '../support/shop-setup';

jest.setTimeout(400_000);

const LONG_PART = 'طقم فوانيس أمامي وخلفي LED كامل بالضفيرة والكنترول والعدسات يمين وشمال';

describe.each(['ar', 'en'])('in %s, nothing sticks out, lacks its words or fails axe', (language) => {
    const { account, chat, common, feed, listings, offers } = wordsIn(language);
    let server, browser, page, faults;
    let screensSeen = 0;

    beforeAll(async () => {
        server = await startServer({ DATABASE_URL: '', SAMPLE_DATA: 'true' });
        browser = await launchBrowser(server);
    });
    afterAll(() => server.stop());
    beforeEach(() => (faults = []));
    afterEach(() => page.context().close());

    async function inspect(name, landmark) {
        await (typeof landmark === 'string' ? shown(page, landmark) : landmark).first().waitFor();
        const place = String(++screensSeen).padStart(2, '0');
        faults.push(...(await inspectScreen(page, `${language}-${place}-${name}`)));
    }
    const press = (name) => button(page, name).first().click();
    const openSample = () => openApp(server, browser, { identifier: sampleAccounts.merchant }, { language });
    const openCard = (text, kind) => cardOf(page, text, kind).first().getByText(text).first().click();

    test('from signing in to an empty shop', async () => {
        const identifier = newPhone();
        page = await browser.newPhone({ language });
        await page.goto('/app/');
        await page.getByLabel(account.identifier).fill('0101');
        await press(account.sendCode);
        await inspect('sign-in', page.getByRole('alert'));
        await page.getByLabel(account.identifier).fill(identifier);
        const code = await codeAfter(server, identifier, () => press(account.sendCode));
        await inspect('code', account.changeIdentifier);
        await field(page, account.code).fill(code);
        await press(account.signIn);
        await press(account.saveShop);
        await inspect('setup-refused', page.getByRole('alert'));
        await press(account.chooseBrands);
        await inspect('brands', page.getByRole('checkbox'));
        await press(common.done);
        await fillShopSetup(page, language);
        await press(account.saveShop);
        await inspect('pending', account.pendingTitle);

        const [shop] = await server.sql('select id from users where phone = $1', [identifier]);
        await server.sql(`update merchants set brand_ids = '{jeep}', status = 'approved' where user_id = $1`, [
            shop.id
        ]);
        await inspect('no-requests', feed.empty);
        await openTab(page, 'offers', language);
        await inspect('no-offers', offers.none);
        await openTab(page, 'chats', language);
        await inspect('no-chats', chat.none);
        await setShopStatus(server, shop, 'suspended');
        await openTab(page, 'requests', language);
        await inspect('suspended', account.suspendedTitle);
        await press(common.profile);
        await inspect('profile', account.language);
        await press(account.deleteData);
        await inspect('deletion', account.deleteTitle);
        expect(faults).toEqual([]);
    });

    test('in the feed and the offer form', async () => {
        page = await openSample();
        await inspect('feed', cards(page));
        const customer = await signIn(server);
        const request = await postRequest(customer, {
            partName: LONG_PART,
            model: 'Land Cruiser Prado TXL 4000 سي سي',
            description: 'يفضل يكون فابريكا ومن غير أي لحام.',
            vin: 'NZE121-3012345',
            city: 'sharm-el-sheikh'
        });
        await inspect('feed-news', page.getByRole('button', { name: feed.new_one.replace('{{count}}', '1') }));
        await press(feed.new_one.replace('{{count}}', '1'));
        await openCard(LONG_PART);
        await inspect('request', feed.description);
        await customer.post(`/requests/${request.id}/close`);
        await inspect('request-ended', feed.ended);
        await press(common.back);
        await inspect('feed-taken', feed.taken);

        await openOfferForm(page, 'مراية شمال', language);
        await priceField(page, language).fill('1.250');
        await inspect('offer-doubt', page.getByRole('alert'));
        await priceField(page, language).fill('18500');
        await page.getByRole('checkbox', { name: offers.otherWarranty }).click();
        await pickFiles(page, offers.photos.gallery, [await photoFile(), await photoFile()]);
        await shown(page, offers.photos.public, { exact: true }).waitFor();
        await button(page, offers.photos.gallery).scrollIntoViewIfNeeded();
        await inspect('offer-photos', visible(page, 'offer-photo'));
        await press(offers.send);
        await inspect('offer-slip', offers.slip.extraZero);
        await press(offers.slip.fix);
        await press(common.back);

        await button(page, feed.skip).first().click();
        await press(feed.menu);
        await inspect('feed-menu', feed.halvesShort);
        await page.getByRole('button', { name: feed.skipped }).click();
        await inspect('skipped', button(page, feed.restore));
        await press(common.back);
        await openFromMenu(page, 'halves', language);
        await inspect('halves', feed.halvesHint);
        await press(feed.addHalf);
        await press(common.save);
        await inspect('half-refused', page.getByRole('alert'));
        expect(faults).toEqual([]);
    });

    test('in offers, chats and public parts', async () => {
        page = await openSample();
        await openTab(page, 'offers', language);
        await inspect('offers', cards(page, 'offer'));
        await openCard('كبوت', 'offer');
        await inspect('offer-accepted', visible(page, 'offer-event'));
        await press(common.back);
        await openCard('Left mirror', 'offer');
        await inspect('offer-sent', visible(page, 'offer-event'));
        await press(common.back);
        await openTab(page, 'chats', language);
        await inspect('chats', cards(page, 'chat'));

        await openTab(page, 'listings', language);
        await inspect('listings', cards(page, 'listing'));
        await page.getByLabel(listings.search).fill('mirrer corolla');
        await inspect('listings-corrected', shown(page, /mirrer/));
        await cards(page, 'listing').first().click();
        await inspect('listing', listings.shopCity);
        await press(common.photo.replace('{{place}}', '1').replace('{{total}}', '1'));
        await inspect('photo', button(page, common.close));
        await press(common.close);
        await press(common.back);
        await page.getByLabel(listings.search).fill('zzzzzz');
        await inspect('listings-none', listings.noMatch);
        await press(common.profile);
        await press(account.editShop);
        await inspect('edit-shop', account.shopName);
        expect(faults).toEqual([]);
    });

    test('while loading, after a failure and without signal', async () => {
        page = await openApp(server, browser, await newMerchant(server), { language });
        await openOfferForm(page, 'Corolla', language);
        await priceField(page, language).fill('1900');
        await press(offers.send);
        await openTab(page, 'chats', language);
        await cards(page, 'chat').first().click();
        await savedOnPhone(page, 'offer_event');
        await press(common.back);

        let fail;
        const failing = new Promise((resolve) => (fail = resolve));
        await page.route('**/listings*', (route) => failing.then(() => route.fulfill({ status: 503 })));
        await openTab(page, 'listings', language);
        await inspect('loading', page.getByRole('progressbar'));
        fail();
        await inspect('failed', common.loadFailed);

        await restartWithoutSignal(page);
        await inspect('feed-offline', page.getByRole('status'));
        await openOfferForm(page, 'ياريس', language);
        await inspect('offer-offline', offers.offline);
        await press(common.back);
        await openTab(page, 'chats', language);
        await cards(page, 'chat').first().click();
        await writeMessage(page, 'ممكن تعدي بكرة بعد الضهر؟', language);
        await inspect('thread-pending', chat.ticks.pending);
        expect(faults).toEqual([]);
    });
});
