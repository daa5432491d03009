import type { PushContent } from '@contract/socket';
import { newId } from '../utils/new-id';
import { notifications } from './notifications';
import { socket } from './socket';

export interface PushGateway {
    /** The token that the server sends to, or null if the user refuses notifications. */
    register: () => Promise<string | null>;
    onReceive: (listener: (push: PushContent) => void) => void;
}

/** Needs no push vendor: pushes come over the socket, so they arrive only while the app runs. */
export const localPushGateway: PushGateway = {
    register: async () => ((await notifications.isAllowed()) ? `local:${newId()}` : null),
    onReceive: (listener) =>
        void socket.on('push:shown', (push) => {
            console.info('Push received', push.data);
            listener(push);
        })
};

/** The operator's relay sends to the device's own token, which reaches a closed app too. */
const devicePushGateway: PushGateway = {
    register: async () => ((await notifications.isAllowed()) ? notifications.deviceToken() : null),
    onReceive: notifications.onArrival
};

export const pushGateway = process.env.EXPO_PUBLIC_PUSH === 'device' ? devicePushGateway : localPushGateway;
