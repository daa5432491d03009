import type { listingEndpoints } from '@contract/endpoints/listing';
import type { Controller } from './controller';

export const listingController: Partial<Controller<typeof listingEndpoints>> = {};
