import { button, openTab, shown, wordsIn } from './app';
import { everyItem } from './deal';
import { cardOf, cards } from './feed-app';
import { newMerchant, postOffer, postRequest } from './market';
import { plainImage } from './photos';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const priceField = (page, language = 'en') => field(page, wordsIn(language).offers.price);
export const visible = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const bubbleOf = (page, text) => visible(page, 'message').filter({ hasText: text });
export const offersOf = (merchant) => everyItem(merchant, '/offers/mine');

/** From the feed: the card's own button, which reads "Add price" or "Edit". */
export async function openOfferForm(page, partName = 'Left mirror', language = 'en') {
    const { addPrice, edit } = wordsIn(language).feed;
    await cardOf(page, partName)
        .first()
        .getByRole('button', { name: new RegExp(`^(${addPrice}|${edit})`) })
        .click();
    await priceField(page, language).waitFor();
}

/** Sends the form and waits until it has closed. */
export async function sendOffer(page, label = 'Send offer') {
    await button(page, label).click();
    await priceField(page).waitFor({ state: 'detached' });
}

export async function pickFiles(page, buttonName, files) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
    await chooser.setFiles(files);
}

/** `orientation` is the EXIF tag with which a phone's camera says that the picture is stored turned. */
export async function photoFile(width = 64, height = 48, orientation = 1) {
    const buffer = await plainImage(width, height).withMetadata({ orientation }).jpeg().toBuffer();
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** A new merchant in the offer form of a new request. */
export async function inOfferForm(market, fields = {}) {
    const merchant = await newMerchant(market.server);
    const request = await postRequest(market.customer, fields);
    const page = await market.open(merchant);
    await openOfferForm(page, request.partName);
    return { merchant, request, page };
}

export async function withOffer(market, terms = {}) {
    const merchant = await newMerchant(market.server);
    const request = await postRequest(market.customer);
    const offer = await postOffer(merchant, request, terms);
    return { merchant, request, offer, conversationId: offer.conversationId };
}

export async function openOffer(page, partName = 'Left mirror', language = 'en') {
    await openTab(page, 'offers', language);
    await cardOf(page, partName, 'offer').getByRole('button').first().click();
    await visible(page, 'offer-panel').waitFor();
}

export async function openThread(page, language = 'en') {
    await openTab(page, 'chats', language);
    await cards(page, 'chat').first().click();
    await visible(page, 'pinned-part').waitFor();
}

export async function writeMessage(page, text, language = 'en') {
    const { chat } = wordsIn(language);
    await field(page, chat.message).fill(text);
    await button(page, chat.send).click();
}

export function expectTick(page, text, tick) {
    return shown(bubbleOf(page, text), tick, { exact: true }).waitFor();
}

/**
 * Restarts the app with its socket behind a link that the test controls. `fate` is asked about each message that the
 * app sends, and gives 'lost', 'unanswered', an error code to answer with, or nothing to let it through.
 */
export async function meddleWithMessages(page, fate) {
    await page.routeWebSocket(/socket\.io/, (app) => {
        const server = app.connectToServer();
        let isDeaf = false;
        const cut = () => Promise.all([app.close(), server.close()]);
        app.onMessage((frame) => {
            const [, ackId, payload] = /^42(\d+)(\["message:send".*)$/s.exec(frame) ?? [];
            const outcome = payload && fate(JSON.parse(payload)[1]);
            if (outcome === 'lost') return void cut();
            isDeaf ||= outcome === 'unanswered';
            if (!outcome || isDeaf) server.send(frame);
            else app.send(`43${ackId}${JSON.stringify([{ error: { code: outcome } }])}`);
        });
        server.onMessage((frame) => void (isDeaf ? cut() : app.send(frame)));
    });
    await page.reload();
}

/** The next such call reaches the server, and its reply never comes back. */
export async function loseNextReply(page, client, path) {
    let isLost = false;
    await page.route(
        (url) => url.pathname === path && !isLost,
        async (route) => {
            await client.send(route.request().method(), path, route.request().postDataJSON());
            await route.abort();
            isLost = true;
        }
    );
}
