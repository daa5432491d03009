import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { RequestDetail } from '@contract/records/request';
import { callApi } from '../services/api';
import { findCard, noteRequestGone, noteRequestRead, requestKey } from '../services/feed-cache';
import { isApiError } from '../utils/api-error';
import type { FeedCard } from '../utils/feed-pages';

async function readRequest(id: string, signal: AbortSignal): Promise<RequestDetail> {
    try {
        const detail = await callApi('readRequest', { id, signal });
        noteRequestRead(detail);
        return detail;
    } catch (error) {
        if (isApiError(error, 'request_unavailable', 'not_found')) noteRequestGone(id);
        throw error;
    }
}

export function useRequest(requestId: string, enabled = true): UseQueryResult<RequestDetail> {
    return useQuery({
        queryKey: requestKey(requestId),
        queryFn: ({ signal }) => readRequest(requestId, signal),
        enabled,
        meta: { offline: true }
    });
}

/** The request's card as the feed had it when the screen opened. */
export function useKnownCard(requestId: string): FeedCard | undefined {
    return useMemo(() => findCard(requestId), [requestId]);
}
