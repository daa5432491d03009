import type { deletionEndpoints } from '@contract/endpoints/deletion';
import { requestDeletion } from '../services/deletion/deletion.service';
import type { Controller } from './controller';

export const deletionController: Controller<typeof deletionEndpoints> = {
    requestDeletion: (context, { caller }) => requestDeletion(context, caller.userId)
};
