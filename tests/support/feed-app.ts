import { button, openApp, wordsIn } from './app';
import { launchBrowser } from './browser';
import { closeAllRequests } from './feed';
import { newMerchant, signIn } from './market';
import { startServer } from './server';
import { eventually } from './wait';

export const cards = (page, kind = 'request') => page.getByTestId(`${kind}-card`).filter({ visible: true });
export const cardOf = (page, text, kind = 'request') => cards(page, kind).filter({ hasText: text });
export const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** Waits until the cards name these parts, from top to bottom. The list reuses cards, so page order says nothing. */
export function expectParts(page, partNames, kind = 'request') {
    return eventually(async () => {
        const placed = await cards(page, kind).evaluateAll((all) =>
            all.map((card) => ({ top: card.getBoundingClientRect().top, name: card.innerText.split('\n')[1] }))
        );
        expect(placed.sort((one, other) => one.top - other.top).map(({ name }) => name)).toEqual(partNames);
        return true;
    });
}

/** Scrolls the list on show by some screens' worth. */
export function scrollList(page, screens, kind = 'request') {
    return cards(page, kind)
        .first()
        .evaluate(async (card, by) => {
            let list = card;
            while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
            list.scrollTop += by * list.clientHeight;
            await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
        }, screens);
}

export async function openFromMenu(page, entry, language = 'en') {
    const { feed } = wordsIn(language);
    await button(page, feed.menu).click();
    await page.getByRole('dialog').getByRole('button', { name: feed[entry] }).click();
}

/** Waits until the app has written this text to the phone's storage. */
export function savedOnPhone(page, text) {
    return page.waitForFunction((wanted) => Object.values(localStorage).join().includes(wanted), text);
}

/** One server and browser for a file, and a market with no open requests for each test. */
export function marketForEachTest() {
    const phones = [];
    const market = {
        open: async (merchant = undefined, options = {}) => {
            const page = await openApp(
                market.server,
                market.browser,
                merchant ?? (await newMerchant(market.server)),
                options
            );
            phones.push(page);
            return page;
        }
    };
    beforeAll(async () => {
        market.server = await startServer();
        market.browser = await launchBrowser(market.server);
        market.customer = await signIn(market.server);
    });
    afterEach(async () => {
        for (const page of phones.splice(0)) await page.context().close();
        await closeAllRequests(market.server);
    });
    afterAll(() => market.server.stop());
    return market;
}

/** Copies the newest request as "Part 1" (the newest) to "Part N", with no live event. */
export function fillFeed({ server, customer }, count) {
    return server.sql(
        `insert into part_requests
        select (jsonb_populate_record(null::part_requests, to_jsonb(r) || jsonb_build_object('id', gen_random_uuid(), 'client_id', null,
            'status', 'open', 'part_name', 'Part ' || n, 'created_at', r.created_at + ($2 + 1 - n) * interval '1 ms',
            'expires_at', r.expires_at + ($2 + 1 - n) * interval '1 ms'))).*
        from (select * from part_requests where customer_id = $1 order by created_at desc limit 1) r,
            generate_series(1, $2::integer) n`,
        [customer.id, count]
    );
}
