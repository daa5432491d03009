import { accessibilityFaults, launchBrowser } from '../support/browser';
import { succeeded } from '../support/client';
import { threadOf } from '../support/deal';
import { codeAfter, newMerchant, newPhone, postOffer } from '../support/market';
import { photoFile } from '../support/offer-app';
import { startServer } from '../support/server';
import { skipResendWait } from '../support/sign-in';
import { completeSignIn, follow, siteCustomer, submit } from '../support/site';

let server, browser, merchant;
beforeAll(async () => {
    server = await startServer();
    [browser, merchant] = await Promise.all([launchBrowser(server), newMerchant(server)]);
});
afterAll(() => server.stop());

const textOf = (page) => page.locator('main').innerText();
const endSessions = ({ id }) => server.sql('delete from sessions where user_id = $1', [id]);

async function expectNoFault(page) {
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        expect(await accessibilityFaults(page)).toEqual([]);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
}

test.each(['ar', 'en'])('in %s each step of signing in, and each refused form, is accessible', async (language) => {
    const page = await browser.newPhone({ viewport: { width: 320, height: 640 } });
    const expectRefusal = async (field) => {
        await page.locator(`#${field}[aria-invalid]`).waitFor();
        await expectNoFault(page);
    };
    await page.goto(`/my/requests/new?lang=${language}`);
    await page.locator('#identifier').fill('0101');
    await submit(page);
    await expectRefusal('identifier');

    const identifier = newPhone();
    await page.locator('#identifier').fill(identifier);
    const code = await codeAfter(server, identifier, () => submit(page));
    await expectNoFault(page);
    await page.locator('#code').fill(code === '000000' ? '111111' : '000000');
    await submit(page);
    await expectRefusal('code');

    await page.locator('#code').fill(code);
    await submit(page);
    await submit(page);
    await expectRefusal('name');
    await page.locator('#name').fill('Mona');
    await submit(page);
    await submit(page);
    await expectRefusal('brandId');

    await server.sql('delete from sessions where user_id = (select id from users where phone = $1)', [identifier]);
    await submit(page);
    await page.locator('a[target=_blank]').waitFor();
    await expectNoFault(page);
});

test('a code can be asked for again, though not at once, and signing out ends the session', async () => {
    const [page, identifier] = [await browser.newPhone(), newPhone()];
    const askAgain = () => follow(page, page.locator('form[action="/my/sign-in"] button'));
    await page.goto('/my/account?lang=en');
    await page.locator('#identifier').fill(identifier);
    await codeAfter(server, identifier, () => submit(page));
    await askAgain();
    expect(await page.locator('.notice').count()).toBe(1);

    await page.locator('#code').fill(await codeAfter(server, identifier, askAgain));
    await submit(page);
    await page.goto('/my/account');
    await follow(page, page.getByRole('button', { name: 'Sign out' }));
    await page.goto('/my/requests');
    expect(page.url()).toContain('/my/sign-in');
    expect(
        await server.sql('select from sessions s join users u on u.id = s.user_id where phone = $1', [identifier])
    ).toEqual([]);
});

test("choosing a brand suggests that brand's models", async () => {
    const { page } = await siteCustomer(server, browser);
    await page.goto('/my/requests/new?brandId=toyota');
    await page.locator('#brandId').selectOption('kia');
    await page.locator('#models option[value="سيراتو"]').waitFor({ state: 'attached' });
    expect(await page.locator('#models option[value=Corolla]').count()).toBe(0);
});

test('backing out of an accepted offer opens the request again', async () => {
    const customer = await siteCustomer(server, browser);
    const offer = await postOffer(merchant, await customer.postRequest());
    await customer.acceptOffer(offer);
    await customer.declineOffer(offer);
    expect(await textOf(customer.page)).toMatch(/Open[^]*Not sold/);
    expect(await textOf(customer.page)).not.toContain('+201222333444');
});

describe('a form sent after the sign-in has ended', () => {
    async function signInAsideAndSend({ page, identifier }, photos = []) {
        expect(await textOf(page)).toContain('This is not sent yet');
        await skipResendWait(server);
        const [tab] = await Promise.all([
            page.context().waitForEvent('page'),
            page.getByRole('link', { name: 'Sign in, in a new tab' }).click()
        ]);
        await completeSignIn(server, tab, { identifier });
        await page.locator('#photos').setInputFiles(photos);
        await submit(page);
    }

    test('keeps a request, and takes its photo again', async () => {
        const customer = await siteCustomer(server, browser);
        const [{ page }, photo] = [customer, await photoFile()];
        await page.goto('/my/requests/new?brandId=toyota&model=Corolla&year=2015&partName=Door&city=Giza');
        await page.locator('#description').fill('Silver, "no dents"\n<b>with glass</b>');
        await page.locator('#photos').setInputFiles(photo);
        await endSessions(customer);
        await submit(page);
        await signInAsideAndSend(customer, [photo]);
        expect(await succeeded(merchant.get(`/requests/${page.url().split('/').at(-1)}`))).toMatchObject({
            partName: 'Door',
            description: 'Silver, "no dents"\n<b>with glass</b>',
            photoUrls: [expect.any(String)]
        });
    });

    test('keeps a message', async () => {
        const customer = await siteCustomer(server, browser, { javaScriptEnabled: false });
        const { conversationId } = await postOffer(merchant, await customer.postRequest());
        await customer.openChat(conversationId);
        await customer.page.locator('#body').fill('Is it heated?');
        await endSessions(customer);
        await submit(customer.page);
        await signInAsideAndSend(customer);
        expect((await threadOf(merchant, conversationId)).at(-1).body).toBe('Is it heated?');
    });
});
