import * as z from 'zod';
import { partSummary, time } from './common';
import { conditions, offerGlance } from './offer';

export const offerEvent = z.object({
    type: z.enum(['offered', 'changed', 'accepted', 'rejected', 'withdrawn', 'sold', 'not_sold']),
    offerId: z.string(),
    price: z.int(),
    condition: z.enum(conditions),
    warrantyDays: z.int().nullable()
});
export type OfferEvent = z.infer<typeof offerEvent>;

export const message = z
    .object({
        id: z.string(),
        conversationId: z.string(),
        senderId: z.string(),
        seq: z.int(),
        clientId: z.string().nullable(),
        kind: z.enum(['text', 'image', 'offer_event']),
        body: z.string(),
        imageUrl: z.string().nullable(),
        event: offerEvent.nullable(),
        sentAt: time,
        deliveredAt: time.nullable(),
        readAt: time.nullable()
    })
    .meta({ id: 'Message' });
export type Message = z.infer<typeof message>;

export const conversation = z
    .object({
        id: z.string(),
        requestId: z.string(),
        customerId: z.string(),
        merchantId: z.string(),
        lastMessageAt: time,
        unreadMerchant: z.int(),
        unreadCustomer: z.int(),
        otherName: z
            .string()
            .nullable()
            .meta({ description: "A shop's name or a customer's first; null once deleted" }),
        part: partSummary,
        offer: offerGlance.nullable().meta({ description: 'The latest offer in the thread' }),
        lastMessage: message.nullable()
    })
    .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversation>;
