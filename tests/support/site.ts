import { codeAfter, newPhone } from './market';

/** Clicks something that leads to another page, and waits for that page. */
export async function follow(page, locator) {
    await Promise.all([page.waitForEvent('load'), locator.click()]);
}

export function submit(page) {
    return follow(page, page.locator('main form').first().locator('button').last());
}

/** From the sign-in page on, to wherever it leads. */
export async function completeSignIn(server, page, { identifier = newPhone(), name = 'Mona' } = {}) {
    await page.locator('#identifier').fill(identifier);
    await page.locator('#code').fill(await codeAfter(server, identifier, () => submit(page)));
    await submit(page);
    if (page.url().includes('/my/account?next=')) {
        await page.locator('#name').fill(name);
        await submit(page);
    }
}

/** Opens one of an offer's or request's actions and confirms it. */
export async function confirm(page, action) {
    const disclosure = page.locator(`details:has(form[action$="${action}"])`);
    await disclosure.locator('summary').click();
    await follow(page, disclosure.locator('button'));
}

/** A customer who acts through the website, signed in on a phone of his own. `browser` is from `launchBrowser`. */
export async function siteCustomer(
    server,
    browser,
    { identifier = newPhone(), name = 'Mona', language = 'en', ...phone } = {}
) {
    const page = await browser.newPhone({ language, ...phone });
    await page.goto(`/my/sign-in?lang=${language}`);
    await completeSignIn(server, page, { identifier, name });
    const [{ id }] = await server.sql('select id from users where $1 in (phone, email)', [identifier]);
    const actOn = async (offer, action) => {
        await page.goto(`/my/requests/${offer.requestId}`);
        await confirm(page, `${offer.id}/${action}`);
    };
    return {
        page,
        id,
        identifier,
        /** `photos` are Playwright's `{ name, mimeType, buffer }`. Gives `{ id }`. */
        postRequest: async ({ brandId = 'toyota', photos = [], ...fields } = {}) => {
            await page.goto('/my/requests/new');
            await page.locator('#brandId').selectOption(brandId);
            const usual = { model: 'Corolla', year: 2015, partName: 'Left mirror', city: 'Giza' };
            for (const [field, value] of Object.entries({ ...usual, ...fields }))
                await page.locator(`#${field}`).fill(String(value));
            await page.locator('#photos').setInputFiles(photos);
            await submit(page);
            const [, requestId] = /requests\/([0-9a-f-]{36})/.exec(page.url()) ?? [];
            if (!requestId) throw new Error(`The request was refused:\n${await page.locator('main').innerText()}`);
            return { id: requestId };
        },
        /** An offer needs `id` and `requestId`. */
        acceptOffer: (offer) => actOn(offer, 'accept'),
        declineOffer: (offer) => actOn(offer, 'decline'),
        /** Leaves the thread open, where new messages show by themselves. */
        openChat: (conversationId) => page.goto(`/my/chats/${conversationId}`),
        sendMessage: async (conversationId, text) => {
            await page.goto(`/my/chats/${conversationId}`);
            await page.locator('#body').fill(text);
            await submit(page);
        }
    };
}
