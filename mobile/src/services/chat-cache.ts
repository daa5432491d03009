import type { InfiniteData } from '@tanstack/react-query';
import { limits } from '@contract/limits';
import type { Conversation, Message } from '@contract/records/chat';
import { mergeMessages, wholeUpTo } from '../utils/thread';
import { callApi } from './api';
import { findListed, readAgain } from './cached-pages';
import { queryClient } from './query-cache';

export const everyChatKey = ['chats'];
export const conversationsKey = ['chats', 'list'];
export const unreadKey = ['chats', 'unread'];
export const conversationKey = (id: string): string[] => ['chats', 'one', id];
export const messagesKey = (id: string): string[] => ['chats', 'messages', id];

const REFRESH_PAUSE_MS = 300;

/** In pages, because the offline cache keeps only the first few of a paged list. */
export type HeldThread = InfiniteData<Message[], null>;

function inPages(messages: Message[]): HeldThread {
    const size = limits.page.usual;
    const length = Math.ceil(messages.length / size);
    const pages = Array.from({ length }, (_, page) => messages.slice(page * size, (page + 1) * size));
    return { pages, pageParams: pages.map(() => null) };
}

export const messagesOf = (thread: HeldThread | undefined): Message[] => thread?.pages.flat() ?? [];
const heldIn = (id: string): Message[] => messagesOf(queryClient.getQueryData(messagesKey(id)));

export function findConversation(matches: (conversation: Conversation) => boolean): Conversation | undefined {
    return findListed(conversationsKey, matches);
}

/** A thread that he has never opened is left to be read when he does. */
export function changeThread(id: string, change: (messages: Message[]) => Message[]): void {
    if (queryClient.getQueryState(messagesKey(id)))
        queryClient.setQueryData(messagesKey(id), inPages(change(heldIn(id))));
}

let nextRefresh: ReturnType<typeof setTimeout> | undefined;

/** Reads the Chats tab and its badge again, once for a burst of events. */
export function refreshChats(): void {
    clearTimeout(nextRefresh);
    nextRefresh = setTimeout(
        () => [conversationsKey, unreadKey].forEach((key) => void readAgain(key)),
        REFRESH_PAUSE_MS
    );
}

export function noteMessage(message: Message): void {
    const id = message.conversationId;
    changeThread(id, (held) => mergeMessages(held, [message]));
    const held = heldIn(id);
    if (wholeUpTo(held) !== held[0]?.seq)
        void queryClient.invalidateQueries({ queryKey: messagesKey(id) }, { cancelRefetch: false });
    refreshChats();
}

/** The first page of a new thread, or all that was missed of a held one. */
export async function catchUp(id: string, signal: AbortSignal): Promise<HeldThread> {
    const held = heldIn(id);
    const whole = wholeUpTo(held);
    // Unread ones are fetched again for their ticks, but only as far as the first page goes.
    const afterSeq = whole && Math.min(whole, ...held.filter(({ readAt }) => !readAt).map(({ seq }) => seq - 1));
    const fresh: Message[] = [];
    let cursor: string | undefined;
    do {
        const page = await callApi('listMessages', { id, input: { afterSeq, cursor, limit: limits.page.max }, signal });
        fresh.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor && whole && (fresh.at(-1)?.seq ?? 0) > whole + 1);
    return inPages(mergeMessages(heldIn(id), fresh));
}

export async function readOlder(id: string): Promise<void> {
    const input = { cursor: String(heldIn(id).at(-1)?.seq), limit: limits.page.max };
    const { items } = await callApi('listMessages', { id, input });
    changeThread(id, (held) => mergeMessages(held, items));
}
