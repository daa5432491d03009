import { focusManager, onlineManager, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { changeFeeds } from '../services/feed-cache';
import { sendSkips } from '../services/feed-skips';
import { syncFeed } from '../services/feed-sync';
import { useUnsentSkips } from '../stores/feed.store';
import { showToast } from '../stores/overlay.store';
import { describeError } from '../utils/api-error';
import { mapCards, orderedCards, type FeedCard, type FeedFilters, type FeedPages } from '../utils/feed-pages';
import { useFeedQuery } from './useFeedQuery';
import { useSocketEvent } from './useSocketEvent';

export interface Feed {
    query: UseInfiniteQueryResult<FeedPages>;
    cards: FeedCard[];
    /** New requests that wait behind the button. With `hasGap` there are more than these. */
    waiting: FeedCard[];
    hasGap: boolean;
    showWaiting: () => Promise<void>;
    refresh: () => Promise<void>;
    /** Call it when he touches the list: from then on nothing moves until he asks. */
    holdStill: () => void;
}

const CATCH_UP_RETRIES = 3;

const release = (card: FeedCard): FeedCard => (card.held ? { ...card, held: false } : card);

/** `filters` must keep its identity between renders. */
export function useFeed(filters: FeedFilters): Feed {
    const query = useFeedQuery(filters);
    const wishes = useUnsentSkips((skips) => skips.wishes);
    const isUntouched = useRef(true);
    const isCached = query.data !== undefined && !query.isPlaceholderData;

    // Nobody asked for a catch-up, so one that keeps failing is silent: the next reconnect tries again.
    const { mutate: sync } = useMutation({
        mutationFn: async (mayMove: () => boolean) => {
            // A first page that is on its way may have been read before whatever prompted this.
            if (!isCached) await query.refetch({ cancelRefetch: false, throwOnError: true });
            await syncFeed(filters, mayMove);
        },
        retry: (failures) => failures < CATCH_UP_RETRIES && isCached && onlineManager.isOnline()
    });
    const catchUp = (mayMove = () => false): void => void (onlineManager.isOnline() && sync(mayMove));
    const onOpen = useEffectEvent(() => {
        isUntouched.current = true;
        if (isCached) catchUp(() => isUntouched.current);
    });
    const onReturn = useEffectEvent(() => catchUp());
    useEffect(() => onOpen(), [filters]);
    useEffect(() => focusManager.subscribe((isFocused) => isFocused && onReturn()), []);
    useSocketEvent('connect', () => catchUp());
    useSocketEvent('request:new', () => filters.q && catchUp());

    const { cards, waiting } = useMemo(() => {
        const kept = orderedCards(query.data).filter(({ id, skipped }) => !(wishes[id] ?? skipped));
        const held = kept.filter((card) => card.held && card.status === 'open');
        return { cards: kept.filter((card) => !card.held), waiting: held };
    }, [query.data, wishes]);

    const refresh = async (): Promise<void> => {
        if (!isCached) return void (await query.refetch());
        void sendSkips();
        await syncFeed(filters, () => true).catch((error) => showToast({ text: describeError(error), tone: 'danger' }));
    };
    const hasGap = query.data?.pages[0]?.hasGap === true;
    const releaseAll = (): void => changeFeeds((feed) => mapCards(feed, release), filters);

    // An empty list has nothing to move.
    const hasOnlyWaiting = cards.length === 0 && waiting.length > 0;
    const onOnlyWaiting = useEffectEvent(() => (hasGap ? void refresh() : releaseAll()));
    useEffect(() => void (hasOnlyWaiting && onOnlyWaiting()), [hasOnlyWaiting]);

    return {
        query,
        cards,
        waiting,
        hasGap,
        refresh,
        showWaiting: async () => (hasGap ? refresh() : releaseAll()),
        holdStill: () => void (isUntouched.current = false)
    };
}
