import type { shopEndpoints } from '@contract/endpoints/shop';
import type { Controller } from './controller';

export const shopController: Partial<Controller<typeof shopEndpoints>> = {};
