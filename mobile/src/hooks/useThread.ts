import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Message } from '@contract/records/chat';
import { catchUp, messagesKey, messagesOf, readOlder } from '../services/chat-cache';
import { socket } from '../services/socket';
import { useOutboxStore, type Outgoing } from '../stores/outbox.store';
import { useSessionStore } from '../stores/session.store';
import { useAction, type Action } from './useAction';
import { useSocketEvent } from './useSocketEvent';

export type ThreadEntry = Message | Outgoing;

interface ThreadState {
    query: UseQueryResult<Message[]>;
    /** Newest first, with what is still in the outbox ahead of the rest. */
    entries: ThreadEntry[];
    /** Undefined once the first message is held. */
    older: Action | undefined;
}

const watchAppFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Only while the thread is really in front of him. */
function useMarkingRead(conversationId: string, messages: Message[] | undefined): void {
    const userId = useSessionStore((session) => session.userId);
    const isAppInFront = useSyncExternalStore(watchAppFocus, () => focusManager.isFocused());
    const isInView = useIsFocused() && isAppInFront;
    const unreadSeq = isInView
        ? messages?.find(({ senderId, readAt }) => senderId !== userId && !readAt)?.seq
        : undefined;
    const markRead = (): void => {
        if (unreadSeq && socket.connected) socket.emit('message:read', { conversationId });
    };
    useEffect(markRead, [conversationId, unreadSeq]);
    useSocketEvent('connect', markRead);
}

export function useThread(conversationId: string): ThreadState {
    const query = useQuery({
        queryKey: messagesKey(conversationId),
        queryFn: ({ signal }) => catchUp(conversationId, signal),
        select: messagesOf,
        staleTime: 0,
        // A new message shifts every page, so comparing them place by place would copy the whole thread.
        structuralSharing: false,
        meta: { offline: true }
    });
    const messages = query.data;
    const queue = useOutboxStore((outbox) => outbox.queue);
    const entries = useMemo(() => {
        const stored = new Set(messages?.map(({ clientId }) => clientId));
        const unsent = queue.filter((entry) => entry.conversationId === conversationId && !stored.has(entry.clientId));
        return [...unsent.reverse(), ...(messages ?? [])];
    }, [conversationId, messages, queue]);
    const older = useAction(() => readOlder(conversationId));
    useMarkingRead(conversationId, messages);
    return { query, entries, older: (messages?.at(-1)?.seq ?? 1) > 1 ? older : undefined };
}
