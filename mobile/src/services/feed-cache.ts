import type { Query } from '@tanstack/react-query';
import type { Offer } from '@contract/records/offer';
import type { FeedItem, RequestDetail } from '@contract/records/request';
import {
    cardsOf,
    mapCards,
    passes,
    withCards,
    type FeedCard,
    type FeedFilters,
    type FeedPages
} from '../utils/feed-pages';
import { queryClient } from './query-cache';

const everyFeed = { queryKey: ['feed'] };
export const feedKey = (filters: FeedFilters): [string, FeedFilters] => ['feed', filters];
export const requestKey = (requestId: string): string[] => ['request', requestId];

// A card keeps its identity until it changes, which is how a catch-up tells what is newer than its reply.
queryClient.setQueryDefaults(everyFeed.queryKey, { structuralSharing: false });

type FeedChange = (feed: FeedPages, filters: FeedFilters) => FeedPages;

function changeQuery(query: Query, change: FeedChange): void {
    const apply = (): void =>
        void queryClient.setQueryData<FeedPages>(
            query.queryKey,
            (feed) => feed && change(feed, query.queryKey[1] as FeedFilters),
            { updatedAt: query.state.dataUpdatedAt }
        );
    // A page on its way is added to the list as it was when the call began, which would undo this change.
    if (query.state.fetchStatus !== 'idle') query.promise?.then(apply, () => undefined);
    apply();
}

/** The change must be safe to make twice. */
export function changeFeeds(change: FeedChange, only?: FeedFilters): void {
    const which = only ? { queryKey: feedKey(only), exact: true } : everyFeed;
    for (const query of queryClient.getQueryCache().findAll(which)) changeQuery(query, change);
}

function changeRequest(id: string, fields: Partial<FeedCard>, detailFields: Partial<RequestDetail>): void {
    changeFeeds((feed) => mapCards(feed, (card) => (card.id === id ? { ...card, ...fields } : card)));
    queryClient.setQueryData<RequestDetail>(requestKey(id), (detail) => detail && { ...detail, ...detailFields }, {
        updatedAt: queryClient.getQueryState(requestKey(id))?.dataUpdatedAt
    });
}

export function findCard(requestId: string): FeedCard | undefined {
    return queryClient
        .getQueriesData<FeedPages>(everyFeed)
        .flatMap(([, feed]) => cardsOf(feed))
        .find(({ id }) => id === requestId);
}

function addCard(card: FeedCard): void {
    changeFeeds((feed, filters) => (passes(card, filters) ? withCards(feed, [card]) : feed));
}

/** Patches the cards and the detail in place, so that he comes back to the same spot. */
export function noteMyOffer(offer: Offer): void {
    const { id, requestId, price, status } = offer;
    const known = findCard(requestId) ?? queryClient.getQueryData<RequestDetail>(requestKey(requestId));
    const isActive = status === 'sent' || status === 'accepted';
    if (!known || (!isActive && known.myOffer?.id !== id)) return;
    const isFirst = status === 'sent' && known.myOffer?.id !== id;
    const offerCount = known.offerCount + Number(isFirst);
    changeRequest(
        requestId,
        { offerCount, myOffer: isActive ? { id, price, status } : null },
        { offerCount, myOffer: isActive ? offer : null }
    );
}

export function noteRequestGone(requestId: string): void {
    changeRequest(requestId, { status: 'closed' }, { status: 'closed' });
}

/** For a new request, or one that opened again. */
export function noteRequestOpened(item: FeedItem): void {
    const reopened = { status: item.status, offerCount: item.offerCount };
    changeRequest(item.id, reopened, reopened);
    addCard({ ...item, held: true });
}

export function noteRequestRead({ id, status, offerCount, myOffer }: RequestDetail): void {
    const glance = myOffer && { id: myOffer.id, price: myOffer.price, status: myOffer.status };
    changeRequest(id, { status, offerCount, myOffer: glance }, {});
}

export function noteSkip(requestId: string, skipped: boolean): void {
    changeRequest(requestId, { skipped }, { skipped });
    const card = findCard(requestId);
    if (card && !skipped) addCard({ ...card, held: false });
}

/** For when his brands, halves or status change, and nothing cached can be trusted. */
export function forgetFeeds(): void {
    void queryClient.resetQueries(everyFeed);
    void queryClient.resetQueries({ queryKey: ['request'] });
}
