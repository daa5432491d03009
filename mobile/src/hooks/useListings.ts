import {
    onlineManager,
    useInfiniteQuery,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseQueryResult
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { ListingPage, PublicListing } from '@contract/records/listing';
import type { Condition } from '@contract/records/offer';
import { callApi } from '../services/api';
import { byCursor, changeListed } from '../services/cached-pages';
import { queryClient } from '../services/query-cache';
import { isApiError } from '../utils/api-error';
import { useOnline } from './useOnline';

export interface ListingFilters {
    q?: string;
    brandId?: string;
    city?: string;
    condition?: Condition;
    available?: true;
}

export type MarkedListing = PublicListing & { isMine: boolean };
type ListingPages = InfiniteData<ListingPage>;

const everySearch = { queryKey: ['listings'] };

function listingsOf(results: ListingPages | undefined): MarkedListing[] {
    const pages = results?.pages ?? [];
    return pages.flatMap(({ items, mine }) => items.map((item) => ({ ...item, isMine: mine.includes(item.id) })));
}

interface ListingSearch {
    query: UseInfiniteQueryResult<ListingPages>;
    listings: MarkedListing[];
    refresh: () => Promise<unknown>;
}

/** `filters` must keep its identity between renders. */
export function useListingSearch(filters: ListingFilters): ListingSearch {
    const isOnline = useOnline();
    const queryKey = [...everySearch.queryKey, filters];
    const query = useInfiniteQuery({
        ...byCursor,
        queryKey,
        queryFn: ({ pageParam, signal }) =>
            callApi('searchListings', { input: { ...filters, cursor: pageParam }, signal }),
        // Offline, the last results would pass for this search's.
        placeholderData: (previous) => (isOnline ? previous : undefined),
        staleTime: 'static',
        ...(filters.q ? { gcTime: 0 } : { meta: { offline: true } })
    });
    // A refetch reads every page that it has, so it is left with one.
    const refresh = async (): Promise<unknown> => {
        if (!onlineManager.isOnline()) return;
        queryClient.setQueryData<ListingPages>(
            queryKey,
            (results) => results && { pages: results.pages.slice(0, 1), pageParams: results.pageParams.slice(0, 1) },
            { updatedAt: query.dataUpdatedAt }
        );
        return query.refetch();
    };
    const onOpen = useEffectEvent(() => void (query.isFetching || refresh()));
    useEffect(() => onOpen(), [filters, isOnline]);
    return { query, refresh, listings: useMemo(() => listingsOf(query.data), [query.data]) };
}

/** Opens with what the list knew, and asks the server whether it still stands. Null once it is hidden. */
export function useListing(id: string): UseQueryResult<MarkedListing | null> {
    const known = queryClient
        .getQueriesData<ListingPages>(everySearch)
        .flatMap(([, results]) => listingsOf(results))
        .find((listing) => listing.id === id);
    return useQuery<MarkedListing | null>({
        queryKey: ['listing', id],
        queryFn: async ({ signal }) => {
            try {
                return { ...(await callApi('readListing', { id, signal })), isMine: known?.isMine ?? false };
            } catch (error) {
                if (!isApiError(error, 'not_found')) throw error;
                changeListed<PublicListing>(everySearch.queryKey, (items) => items.filter((item) => item.id !== id));
                return null;
            }
        },
        initialData: known,
        initialDataUpdatedAt: 0,
        staleTime: 0,
        gcTime: 0
    });
}
