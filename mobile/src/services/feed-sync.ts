import { limits } from '@contract/limits';
import { cardsOf, caughtUp, restarted, type FeedFilters, type FeedPages } from '../utils/feed-pages';
import { callApi } from './api';
import { changeFeeds, feedKey } from './feed-cache';
import { queryClient } from './query-cache';

/**
 * Reads the top of a cached feed in one call, where a refetch would read every page and move the cards.
 * `mayMove` is asked when the reply comes, since he may have started reading by then.
 */
export async function syncFeed(filters: FeedFilters, mayMove: () => boolean): Promise<void> {
    const queryKey = feedKey(filters);
    const asked = new Set(cardsOf(queryClient.getQueryData<FeedPages>(queryKey)));
    const limit = mayMove() ? limits.page.usual : limits.page.max;
    const fresh = await callApi('readFeed', { input: { ...filters, limit } });
    if (mayMove()) {
        await queryClient.cancelQueries({ queryKey, exact: true });
        queryClient.setQueryData<FeedPages>(queryKey, (feed) => feed && restarted(feed, fresh, asked));
        return;
    }
    changeFeeds((feed) => caughtUp(feed, fresh, asked, filters), filters);
    // Stamps the time of the last sync.
    queryClient.setQueryData<FeedPages>(queryKey, (feed) => feed);
}
