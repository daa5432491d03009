import type { listingEndpoints } from '@contract/endpoints/listing';
import { readListing } from '../services/listing/listing-read.service';
import { searchListings } from '../services/listing/listing-search.service';
import { found } from '../services/refusal';
import type { Controller } from './controller';

export const listingController: Controller<typeof listingEndpoints> = {
    searchListings: (context, { caller, input }) => searchListings(context, input, caller?.userId),
    readListing: async (context, { id }) => found(await readListing(context, id))
};
