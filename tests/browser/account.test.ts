import { button, openApp, shown, signInOnPage, wordsIn } from '../support/app';
import { accessibilityFaults, launchBrowser } from '../support/browser';
import { codeAfter, newMerchant, newPhone, setShopStatus } from '../support/market';
import { startServer } from '../support/server';
import { fillShopSetup } from '../support/shop-setup';
import { eventually } from '../support/wait';

describe('sign-in, shop and profile in the app', () => {
    let server, browser;
    beforeAll(async () => {
        server = await startServer();
        browser = await launchBrowser(server);
    });
    afterAll(() => server.stop());

    const shopOf = async ({ id }) => (await server.sql('select * from merchants where user_id = $1', [id]))[0];
    const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

    async function openSignIn(options = {}) {
        const page = await browser.newPhone(options);
        await page.goto('/app/');
        return page;
    }

    test('a number is masked in any digits, and a bad one is named beside the field', async () => {
        const page = await openSignIn({ language: 'ar' });
        const field = page.getByLabel('رقم الموبايل');
        await field.pressSequentially('٠١٠1234٥٦٧');
        expect(await field.inputValue()).toBe('010 1234 567');
        await button(page, 'ابعت الكود').click();
        expect(await page.getByRole('alert').textContent()).toBe('الرقم ده ناقص.');
        await field.fill('+20 101 234 5678');
        expect(await field.inputValue()).toBe('010 1234 5678');
    });

    test('a wrong code shows inline, and a new one can be sent after 30 seconds', async () => {
        const page = await browser.newPhone();
        await page.clock.install();
        await page.goto('/app/');
        const address = 'owner@example.com';
        await button(page, 'Use e-mail instead').click();
        await page.getByLabel('E-mail', { exact: true }).fill(' Owner@Example.com');
        const first = await codeAfter(server, address, () => button(page, 'Send code').click());
        await page.getByRole('textbox', { name: 'Code' }).fill(first === '000000' ? '111111' : '000000');
        await button(page, 'Sign in').click();
        expect(await page.getByRole('alert').textContent()).toBe('The code is wrong or has expired.');
        expect(await page.getByRole('button', { name: /Send a new code in/ }).isDisabled()).toBe(true);

        await page.clock.fastForward(30_000);
        const second = await codeAfter(server, address, () => button(page, 'Send a new code').click());
        await page.getByRole('textbox', { name: 'Code' }).fill(second);
        await button(page, 'Sign in').click();
        await shown(page, 'Set up your shop').waitFor();
    });

    test('an unreachable server gives the retry notice and keeps the number', async () => {
        const page = await openSignIn();
        await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 });
        await page.getByLabel('Mobile number').fill(newPhone());
        await button(page, 'Send code').click();
        expect(await page.getByRole('alert').textContent()).toContain('We could not reach the server');
        await button(page, 'Retry').click();
        await page.getByRole('textbox', { name: 'Code' }).waitFor();
    });

    test('the language switch turns the layout round at once, and is remembered', async () => {
        const page = await openSignIn();
        const before = await button(page, 'عربي').boundingBox();
        await button(page, 'عربي').click();
        await button(page, 'ابعت الكود').waitFor();
        expect([before.x > 195, (await button(page, 'English').boundingBox()).x < 195]).toEqual([true, true]);
        await page.reload();
        await button(page, 'ابعت الكود').waitFor();
    });

    test('an empty shop form names each missing field and saves nothing', async () => {
        const page = await openSignIn();
        const phone = newPhone();
        await signInOnPage(server, page, phone);
        await button(page, 'Save shop').click();
        await shown(page, 'Choose at least one brand.').waitFor();
        expect(await shown(page, 'Fill this in.').count()).toBe(3);
        expect(await server.sql('select from merchants where phone = $1', [phone])).toEqual([]);
    });

    test('he pins the shop, renames it, is asked before losing an edit, and removes the pin', async () => {
        const merchant = await newMerchant(server);
        const page = await openApp(server, browser, merchant, {
            permissions: ['geolocation'],
            geolocation: { latitude: 30.15, longitude: 31.4 }
        });
        await button(page, 'Profile').click();
        await button(page, 'Shop details').click();
        await page.getByLabel('Shop name').fill('Delta Halves');
        await button(page, 'Use my location').click();
        await shown(page, /30.1500, 31.4000/).waitFor();
        await button(page, 'Back').click();
        await button(page, 'Cancel').click();
        await button(page, 'Save shop').click();
        await shown(page, 'Delta Halves').waitFor();
        expect(await shopOf(merchant)).toMatchObject({ shop_name: 'Delta Halves', lat: 30.15, lng: 31.4 });

        await button(page, 'Shop details').click();
        await button(page, 'Remove the pin').click();
        await button(page, 'Save shop').click();
        await button(page, 'Shop details').waitFor();
        expect(await shopOf(merchant)).toMatchObject({ lat: null, lng: null });
    });

    test('the notifications toggle and the language reach the server, and a suspension shows by itself', async () => {
        const merchant = await newMerchant(server);
        const page = await openApp(server, browser, merchant);
        await button(page, 'Profile').click();
        await page.getByRole('switch', { checked: true }).click();
        await page.getByRole('switch', { checked: false }).waitFor();
        expect((await shopOf(merchant)).push_enabled).toBe(false);
        for (const [name, language] of [
            ['عربي', 'ar'],
            ['English', 'en']
        ]) {
            await button(page, name).click();
            await eventually(async () => (await merchant.get('/me')).body.user.language === language);
        }
        await setShopStatus(server, merchant, 'suspended');
        await shown(page, 'Suspended', { exact: true }).waitFor();
    });

    test("no token is in reach of scripts, and signing out erases his data and this device's push token", async () => {
        const merchant = await newMerchant(server);
        const page = await openApp(server, browser, merchant);
        const pushTokens = () =>
            server.sql('select from sessions where user_id = $1 and push_token is not null', [merchant.id]);
        await eventually(async () => (await pushTokens()).length === 1);
        await eventually(async () => (await stored(page)).includes('Nile Auto Halves'));
        expect(await stored(page)).not.toMatch(/eyJ|token/i);
        expect(await page.evaluate(() => document.cookie)).toBe('');

        await page.reload();
        await button(page, 'Profile').click();
        await button(page, 'Sign out').click();
        await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
        await button(page, 'Send code').waitFor();
        await eventually(async () => !(await stored(page)).includes(merchant.id));
        expect(await pushTokens()).toEqual([]);
    });

    test('a sign-in that the server ends returns to Sign in, and the next user finds nothing of the first', async () => {
        const [first, second] = [await newMerchant(server), await newMerchant(server, { shopName: 'Second Shop' })];
        const page = await openApp(server, browser, first);
        await eventually(async () => (await stored(page)).includes('Nile Auto Halves'));
        await server.sql('delete from sessions where user_id = $1', [first.id]);
        await signInOnPage(server, page, second.identifier);
        await button(page, 'Profile').waitFor();
        expect(await stored(page)).not.toContain(first.id);
    });

    test.each([
        ['ar', 'light'],
        ['en', 'dark']
    ])('no WCAG AA fault in %s, %s', async (language, colorScheme) => {
        const { account, common } = wordsIn(language);
        const page = await openSignIn({ language, colorScheme });
        await button(page, account.sendCode).waitFor();
        expect(await accessibilityFaults(page)).toEqual([]);
        await signInOnPage(server, page, newPhone(), language);
        await fillShopSetup(page, language);
        await page.getByRole('dialog').waitFor({ state: 'detached' });
        expect(await accessibilityFaults(page)).toEqual([]);
        await button(page, account.saveShop).click();
        await button(page, common.profile).click();
        await page.getByRole('switch').waitFor();
        expect(await accessibilityFaults(page)).toEqual([]);
    });
});
