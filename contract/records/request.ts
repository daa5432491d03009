import * as z from 'zod';
import { partSummary, time } from './common';
import { offer, offerGlance } from './offer';

export const requestStatuses = ['open', 'fulfilled', 'closed', 'expired'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

const requestBasics = partSummary.extend({
    id: z.string(),
    city: z.string(),
    status: z.enum(requestStatuses),
    offerCount: z.int(),
    createdAt: time,
    expiresAt: time
});

export const feedItem = requestBasics
    .extend({ thumbnailUrl: z.string().nullable(), matchesHalf: z.boolean(), myOffer: offerGlance.nullable() })
    .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItem>;

export const partRequest = requestBasics
    .extend({
        customerId: z.string(),
        description: z.string().nullable(),
        vin: z.string().nullable(),
        photoUrls: z.array(z.string())
    })
    .meta({ id: 'PartRequest' });
export type PartRequest = z.infer<typeof partRequest>;

export const requestDetail = partRequest.extend({
    customerName: z.string().meta({ description: 'The first name only; may be empty' }),
    myOffer: offer.nullable().meta({ description: "The caller's sent or accepted offer" }),
    matchesHalf: z.boolean(),
    skipped: z.boolean()
});
export type RequestDetail = z.infer<typeof requestDetail>;
