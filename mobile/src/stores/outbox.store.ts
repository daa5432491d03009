import type { ApiError } from '../utils/api-error';
import { createUserStore } from './user-storage';

export interface Outgoing {
    clientId: string;
    conversationId: string;
    body: string | null;
    /** A photo kept on the phone, and its address once it is uploaded. */
    photoId?: string;
    imageUrl?: string;
    /** Why the server refused it. Without one it is pending. */
    refusal?: ApiError['code'];
}

/** Oldest first. */
export const useOutboxStore = createUserStore<{ queue: Outgoing[] }>('outbox', { queue: [] });

/** What he has typed and not sent, by conversation. */
export const useTypedStore = createUserStore<Record<string, string | undefined>>('typedMessages', {});
