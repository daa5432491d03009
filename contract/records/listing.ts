import * as z from 'zod';
import { pageOf, partSummary, time } from './common';
import { conditions } from './offer';

export const availabilities = ['available', 'reserved', 'sold'] as const;
export type Availability = (typeof availabilities)[number];

export const publicListing = partSummary
    .extend({
        id: z.string(),
        offerId: z.string(),
        price: z.int(),
        condition: z.enum(conditions),
        warrantyDays: z.int().nullable(),
        city: z.string(),
        photoUrl: z.string().nullable(),
        state: z.literal('live'),
        availability: z.enum(availabilities),
        createdAt: time,
        updatedAt: time
    })
    .meta({ id: 'PublicListing' });
export type PublicListing = z.infer<typeof publicListing>;

export const listingPage = pageOf(publicListing).extend({
    corrections: z.array(z.object({ typed: z.string(), used: z.string() })),
    mine: z.array(z.string()).meta({ description: "Ids on this page that are the signed-in caller's own" })
});
export type ListingPage = z.infer<typeof listingPage>;
