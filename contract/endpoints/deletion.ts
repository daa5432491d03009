import { deletionRequest } from '../records/account';
import type { Endpoint } from './endpoint';

export const deletionEndpoints = {
    requestDeletion: {
        method: 'post',
        path: '/deletion-requests',
        summary: "Ask for the user's data to be deleted, and sign him out everywhere",
        access: 'user',
        reply: deletionRequest,
        creates: true
    }
} as const satisfies Record<string, Endpoint>;
