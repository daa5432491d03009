import type { requestEndpoints } from '@contract/endpoints/request';
import type { Controller } from './controller';

export const requestController: Partial<Controller<typeof requestEndpoints>> = {};
