import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { Offer, OfferCounts, OfferStatus, PriceGuide } from '@contract/records/offer';
import { callApi } from '../services/api';
import { byCursor, findListed, itemsOf } from '../services/cached-pages';
import { offerCountsKey, offerKey, offerListKey, offerListsKey } from '../services/offer-cache';

export function useMyOffers(status: OfferStatus | undefined): UseInfiniteQueryResult<Offer[]> {
    return useInfiniteQuery({
        ...byCursor,
        queryKey: offerListKey(status),
        queryFn: ({ pageParam, signal }) => callApi('listMyOffers', { input: { status, cursor: pageParam }, signal }),
        select: itemsOf<Offer>,
        meta: { offline: true }
    });
}

export function useOfferCounts(): UseQueryResult<OfferCounts> {
    return useQuery({
        queryKey: offerCountsKey,
        queryFn: ({ signal }) => callApi('countMyOffers', { signal }),
        meta: { offline: true }
    });
}

/** Shows `known`, or its copy in a list, until the server answers. */
export function useOffer(offerId: string | undefined, known?: Offer | null): UseQueryResult<Offer> {
    return useQuery({
        queryKey: offerKey(offerId),
        queryFn: ({ signal }) => callApi('readOffer', { id: offerId, signal }),
        enabled: offerId !== undefined,
        initialData: () => known ?? findListed<Offer>(offerListsKey, ({ id }) => id === offerId),
        staleTime: 0,
        meta: { offline: true }
    });
}

export function usePriceGuide(requestId: string): PriceGuide | undefined {
    return useQuery({
        queryKey: ['priceGuide', requestId],
        queryFn: ({ signal }) => callApi('readPriceGuide', { id: requestId, signal }),
        staleTime: 0
    }).data;
}
