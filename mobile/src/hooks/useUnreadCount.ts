import { useQuery } from '@tanstack/react-query';
import { callApi } from '../services/api';
import { unreadKey } from '../services/chat-cache';

export function useUnreadCount(): number {
    const { data } = useQuery({
        queryKey: unreadKey,
        queryFn: ({ signal }) => callApi('countUnread', { signal }),
        meta: { offline: true }
    });
    return data?.count ?? 0;
}
