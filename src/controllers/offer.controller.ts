import type { offerEndpoints } from '@contract/endpoints/offer';
import type { Controller } from './controller';

export const offerController: Partial<Controller<typeof offerEndpoints>> = {};
