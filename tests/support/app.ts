import { resources } from '../../mobile/src/i18n';
import { codeAfter } from './market';

/** The app's own words, so that one test can run in both languages. */
export function wordsIn(language) {
    return resources[language].translation;
}

/** Hidden screens stay in the page under the one on show, so lookups by text must ask for what is visible. */
export function shown(page, text, options = {}) {
    return page.getByText(text, options).filter({ visible: true });
}

export function button(page, name) {
    return page.getByRole('button', { name, exact: true });
}

export async function signInOnPage(server, page, identifier, language = 'en') {
    const { account } = wordsIn(language);
    await page.getByLabel(account.identifier).fill(identifier);
    const code = await codeAfter(server, identifier, () => button(page, account.sendCode).click());
    await page.getByRole('textbox', { name: account.code }).fill(code);
    await button(page, account.signIn).click();
}

/** The app on a new phone, signed in through its own screens, on the Requests tab. */
export async function openApp(server, browser, merchant, options = {}) {
    const page = await browser.newPhone(options);
    await page.goto('/app/');
    await signInOnPage(server, page, merchant.identifier, options.language);
    await page.getByRole('tab').first().waitFor();
    return page;
}

export function openTab(page, tab, language = 'en') {
    return page.getByRole('tab', { name: wordsIn(language).common.tabs[tab] }).click();
}

/** Restarts the app with no way to the server. Its own files still load, as an installed app's would. */
export async function restartWithoutSignal(page) {
    let isCutOff = true;
    await page.route(
        (url) => isCutOff && !url.pathname.startsWith('/app'),
        (route) => route.abort()
    );
    await page.routeWebSocket(/socket\.io/, (socket) => void (isCutOff ? socket.close() : socket.connectToServer()));
    await page.reload();
    return { restoreSignal: () => (isCutOff = false) };
}
