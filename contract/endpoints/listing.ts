import * as z from 'zod';
import { brandId, choice, city } from '../input/fields';
import { filter, flag, paging, searchText } from '../input/query';
import { listingPage, publicListing } from '../records/listing';
import { conditions } from '../records/offer';
import type { Endpoint } from './endpoint';

export const listingQuery = z.object({
    q: searchText,
    brandId: filter(brandId),
    city: filter(city),
    condition: filter(choice(conditions)),
    available: flag,
    ...paging
});
export type ListingQuery = z.output<typeof listingQuery>;

export const listingEndpoints = {
    searchListings: {
        method: 'get',
        path: '/listings',
        summary: 'Live listings, newest first',
        access: 'anyone',
        input: listingQuery,
        reply: listingPage,
        compressed: true
    },
    readListing: {
        method: 'get',
        path: '/listings/:id',
        summary: 'One listing; 404 once hidden',
        access: 'anyone',
        reply: publicListing
    }
} as const satisfies Record<string, Endpoint>;
