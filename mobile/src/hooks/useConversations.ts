import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { Conversation } from '@contract/records/chat';
import { callApi } from '../services/api';
import { byCursor, itemsOf } from '../services/cached-pages';
import { conversationKey, conversationsKey, findConversation } from '../services/chat-cache';
import { useLanguage } from './useLanguage';

export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
    return useInfiniteQuery({
        ...byCursor,
        queryKey: conversationsKey,
        queryFn: ({ pageParam, signal }) => callApi('listConversations', { input: { cursor: pageParam }, signal }),
        select: itemsOf<Conversation>,
        meta: { offline: true }
    });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
    return useQuery({
        queryKey: conversationKey(id),
        queryFn: ({ signal }) => callApi('readConversation', { id, signal }),
        initialData: () => findConversation((known) => known.id === id),
        staleTime: 0,
        meta: { offline: true }
    });
}

export function useOtherName(): (conversation: Conversation) => string {
    const { t } = useLanguage();
    return ({ otherName }) => (otherName === null ? t('chat.deletedAccount') : otherName || t('chat.customer'));
}
