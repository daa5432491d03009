import * as z from 'zod';
import { partSummary, time } from './common';

export const conditions = ['used_original', 'new', 'refurbished'] as const;
export type Condition = (typeof conditions)[number];

export const offerStatuses = ['sent', 'accepted', 'sold', 'not_sold', 'rejected', 'withdrawn', 'expired'] as const;
export type OfferStatus = (typeof offerStatuses)[number];

export const offer = z
    .object({
        id: z.string(),
        requestId: z.string(),
        merchantId: z.string(),
        conversationId: z.string(),
        price: z.int(),
        currency: z.literal('EGP'),
        condition: z.enum(conditions),
        warrantyDays: z.int().nullable(),
        note: z.string().nullable(),
        photoUrls: z.array(z.string()),
        status: z.enum(offerStatuses),
        version: z.int(),
        createdAt: time,
        updatedAt: time,
        part: partSummary
    })
    .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offer>;

export const offerGlance = offer.pick({ id: true, price: true, status: true });
export type OfferGlance = z.infer<typeof offerGlance>;

/** As the customer sees it. The shop's phone and pin are null until he accepts. */
export const receivedOffer = offer.extend({
    shop: z.object({
        name: z.string().nullable(),
        city: z.string().nullable(),
        phone: z.string().nullable(),
        lat: z.number().nullable(),
        lng: z.number().nullable()
    })
});
export type ReceivedOffer = z.infer<typeof receivedOffer>;

export const offerCounts = z.record(z.enum(offerStatuses), z.int());
export type OfferCounts = z.infer<typeof offerCounts>;

export const priceGuide = z.object({
    myLast: z.object({ price: z.int(), at: time }).nullable(),
    market: z.object({ low: z.int(), middle: z.int(), high: z.int(), count: z.int() }).nullable()
});
export type PriceGuide = z.infer<typeof priceGuide>;
