import { io, type Socket } from 'socket.io-client';
import { formatPrice } from '@contract/format';
import type { Bilingual } from '@contract/language';
import type { Offer } from '@contract/records/offer';
import type { ServerEvents } from '@contract/socket';

const TOAST_MS = 10_000;
const NEW_OFFER: Bilingual = { en: 'New offer', ar: 'عرض جديد' };
const CHANGED_OFFER: Bilingual = { en: 'Offer changed', ar: 'العرض اتعدّل' };

const language = document.documentElement.lang === 'en' ? 'en' : 'ar';
const toast = document.getElementById('toast');
let newestRefresh = 0;

/** Reads the page again and swaps in its live parts, so that the server stays the only one that renders. */
async function refresh(): Promise<void> {
    const regions = Array.from(document.querySelectorAll('[data-live]'));
    // Reading a thread marks it as read, which a tab in the background must not do.
    if (regions.length === 0 || document.hidden) return;
    const turn = ++newestRefresh;
    const reply = await fetch(toast?.dataset.page ?? location.href);
    const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
    if (turn !== newestRefresh) return;
    for (const region of regions) {
        const fresh = page.getElementById(region.id);
        // Terms never change under a customer who is confirming them.
        if (fresh && !region.querySelector('details[open]') && !fresh.isEqualNode(region)) region.replaceWith(fresh);
    }
}

function catchUp(): void {
    // A failed read is made up for when the socket reconnects.
    refresh().catch(() => undefined);
}

function announce(offer: Offer): void {
    const link = document.createElement('a');
    const part = document.createElement('bdi');
    const text = document.createElement('span');
    part.textContent = offer.part.partName;
    text.append(
        `${(offer.version > 1 ? CHANGED_OFFER : NEW_OFFER)[language]}: `,
        part,
        ` · ${formatPrice(offer.price, language)}`
    );
    link.href = `/my/requests/${offer.requestId}`;
    link.dataset.icon = 'tag';
    link.append(text);
    toast?.replaceChildren(link);
    setTimeout(() => link.remove(), TOAST_MS);
}

const socket: Socket<ServerEvents> = io({ transports: ['websocket'] });
socket.on('offer:changed', (offer) => {
    if (offer.status === 'sent' && offer.merchantId !== toast?.dataset.user) announce(offer);
});
for (const event of ['connect', 'offer:changed', 'message:new', 'message:read'] as const) socket.on(event, catchUp);
document.addEventListener('visibilitychange', catchUp);
document.addEventListener('toggle', catchUp, { capture: true });
