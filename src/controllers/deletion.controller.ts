import type { deletionEndpoints } from '@contract/endpoints/deletion';
import type { Controller } from './controller';

export const deletionController: Partial<Controller<typeof deletionEndpoints>> = {};
