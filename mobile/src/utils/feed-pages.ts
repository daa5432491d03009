import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@contract/records/common';
import type { FeedItem } from '@contract/records/request';

export interface FeedCard extends FeedItem {
    /** It came while he was reading, and waits behind the "new requests" button. */
    held?: boolean;
    skipped?: boolean;
}

export interface FeedFilters {
    brandId?: string;
    unpriced?: true;
    halves?: true;
    skipped?: true;
    q?: string;
}

interface FeedPage extends Page<FeedCard> {
    /** More came than one call brings, so some are missing between the held cards and the rest. */
    hasGap?: boolean;
}

export type FeedPages = InfiniteData<FeedPage, string | undefined>;

/** The server's order. */
function newestFirst(one: FeedItem, other: FeedItem): number {
    return one.expiresAt + one.id < other.expiresAt + other.id ? 1 : one.id === other.id ? 0 : -1;
}

export function cardsOf(feed: FeedPages | undefined): FeedCard[] {
    return feed?.pages.flatMap(({ items }) => items) ?? [];
}

export function orderedCards(feed: FeedPages | undefined): FeedCard[] {
    return [...new Map(cardsOf(feed).map((card) => [card.id, card])).values()].sort(newestFirst);
}

export function onePage(page: FeedPage): FeedPages {
    return { pages: [page], pageParams: [undefined] };
}

export function isOpen({ status, expiresAt }: Pick<FeedItem, 'status' | 'expiresAt'>, now: number): boolean {
    return status === 'open' && Date.parse(expiresAt) > now;
}

/** Only the server knows the vocabulary, so no card is known to pass a search. */
export function passes(card: FeedItem, { brandId, unpriced, halves, skipped, q }: FeedFilters): boolean {
    if (q || skipped || (brandId && brandId !== card.brandId)) return false;
    return !(unpriced && card.myOffer) && !(halves && !card.matchesHalf);
}

function reaches({ items, nextCursor }: Page<FeedItem>, card: FeedItem): boolean {
    const last = items.at(-1);
    return nextCursor === null || !last || newestFirst(card, last) <= 0;
}

export function mapCards(feed: FeedPages, change: (card: FeedCard) => FeedCard): FeedPages {
    return { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(change) })) };
}

/** Leaves out those that it has, and those that paging has yet to reach. */
export function withCards(feed: FeedPages, cards: FeedCard[], hasGap = false): FeedPages {
    const [first, ...rest] = feed.pages;
    if (!first) return feed;
    const known = new Set(cardsOf(feed).map(({ id }) => id));
    const added = cards.filter((card) => !known.has(card.id) && reaches(rest.at(-1) ?? first, card));
    const top = { ...first, items: [...added, ...first.items], hasGap: first.hasGap || hasGap };
    return { ...feed, pages: [top, ...rest] };
}

/**
 * Brings cards up to date without moving any: new ones are held, and missing ones are marked as ended.
 * `asked` holds the cards as they were when the call began. Any other is newer than the reply, and stands.
 */
export function caughtUp(
    feed: FeedPages,
    fresh: Page<FeedItem>,
    asked: Set<FeedCard>,
    filters: FeedFilters
): FeedPages {
    const freshById = new Map(fresh.items.map((item) => [item.id, item]));
    const updated = mapCards(feed, (card) => {
        if (!asked.has(card)) return card;
        const item = freshById.get(card.id);
        if (item) return { ...item, held: card.held };
        const isFilteredOut = card.skipped || (filters.unpriced && card.myOffer);
        return reaches(fresh, card) && !isFilteredOut ? { ...card, status: 'closed' } : card;
    });
    const hasGap = fresh.nextCursor !== null && ![...asked].some((card) => !card.held && reaches(fresh, card));
    const held = fresh.items.map((item) => ({ ...item, held: true }));
    return withCards(updated, held, hasGap);
}

/** Starts again from the fresh page, keeping what changed while it was on its way. */
export function restarted(feed: FeedPages, fresh: Page<FeedItem>, asked: Set<FeedCard>): FeedPages {
    const newer = cardsOf(feed).filter((card) => !asked.has(card) && reaches(fresh, card));
    const byId = new Map([...fresh.items, ...newer].map((card) => [card.id, { ...card, held: false }]));
    return onePage({ items: [...byId.values()].sort(newestFirst), nextCursor: fresh.nextCursor });
}
