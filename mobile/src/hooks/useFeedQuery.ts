import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { callApi } from '../services/api';
import { byCursor } from '../services/cached-pages';
import { feedKey } from '../services/feed-cache';
import { queryClient } from '../services/query-cache';
import { cardsOf, onePage, passes, type FeedFilters, type FeedPages } from '../utils/feed-pages';

/** What the plain feed already knows of a filtered one, so that a chip answers at once, and offline too. */
function sketchOf(filters: FeedFilters): FeedPages | undefined {
    const plain = queryClient.getQueryData<FeedPages>(feedKey({}));
    const items = cardsOf(plain).filter((card) => !card.held && passes(card, filters));
    return items.length > 0 ? onePage({ items, nextCursor: null }) : undefined;
}

/** Never refetches by itself once it has cards, since that would move them. */
export function useFeedQuery(filters: FeedFilters): UseInfiniteQueryResult<FeedPages> {
    const isPassing = Boolean(filters.q || filters.skipped);
    return useInfiniteQuery({
        ...byCursor,
        queryKey: feedKey(filters),
        queryFn: ({ pageParam, signal }) => callApi('readFeed', { input: { ...filters, cursor: pageParam }, signal }),
        placeholderData: () => sketchOf(filters),
        refetchOnMount: false,
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        ...(isPassing ? { gcTime: 0 } : { meta: { offline: true } })
    }) as UseInfiniteQueryResult<FeedPages>;
}
