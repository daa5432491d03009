import type { accountEndpoints } from '@contract/endpoints/account';
import type { Controller } from './controller';

export const accountController: Partial<Controller<typeof accountEndpoints>> = {};
