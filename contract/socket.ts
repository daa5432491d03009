import * as z from 'zod';
import type { ErrorBody } from './errors';
import { choice, clientId, optionalText, photoUrl, recordId } from './input/fields';
import { limits } from './limits';
import type { Message } from './records/chat';
import type { Offer } from './records/offer';
import type { FeedItem } from './records/request';

export const messageInput = z
    .object({
        conversationId: recordId,
        clientId,
        kind: choice(['text', 'image']),
        body: optionalText(limits.messageBody).default(null),
        imageUrl: photoUrl.nullable().default(null)
    })
    .refine(({ kind, body }) => kind === 'image' || body !== null, { path: ['body'], error: 'required' })
    .refine(({ kind, imageUrl }) => (kind === 'image') === (imageUrl !== null), {
        path: ['imageUrl'],
        error: 'invalid'
    });

export const readInput = z.object({ conversationId: recordId });

/** Every message up to `seq` that the other side than `userId` sent has reached, or been read by, `userId`. */
export interface Receipt {
    conversationId: string;
    userId: string;
    seq: number;
    at: string;
}

/** Delivery is at most once, so an event is a hint: clients catch up over HTTP after connecting. */
export interface ServerEvents {
    'request:new': (item: FeedItem) => void;
    'request:gone': (gone: { id: string }) => void;
    'offer:changed': (offer: Offer) => void;
    'message:new': (message: Message) => void;
    'message:delivered': (receipt: Receipt) => void;
    'message:read': (receipt: Receipt) => void;
    /** The shop's status or brands changed: read `/me` again. */
    'account:changed': () => void;
    /** A push for this user, so that a running app can show it without a relay. */
    'push:shown': (push: PushContent) => void;
}

export interface ClientEvents {
    'message:send': (input: z.input<typeof messageInput>, acknowledge: (reply: Message | ErrorBody) => void) => void;
    'message:read': (input: z.input<typeof readInput>, acknowledge?: (reply: { ok: true } | ErrorBody) => void) => void;
}

/** `data` says what a tap opens. */
export interface PushContent {
    title: string;
    body: string;
    data: {
        opens: 'feed' | 'request' | 'offer' | 'thread';
        requestId?: string;
        offerId?: string;
        conversationId?: string;
    };
}
