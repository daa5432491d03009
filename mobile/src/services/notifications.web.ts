import type { PushContent } from '@contract/socket';
import { i18n } from '../i18n';
import { showToast } from '../stores/overlay.store';
import type { notifications as phoneNotifications } from './notifications';

let openPush: ((data: PushContent['data']) => void) | undefined;

/** In a browser a notification is a toast, which needs no permission, and there is no device token. */
export const notifications: typeof phoneNotifications = {
    isAllowed: () => Promise.resolve(true),
    deviceToken: () => Promise.reject(new Error('A browser has no device push token')),
    show: ({ title, body, data }) =>
        showToast({
            text: `${title}\n${body}`,
            action: { label: i18n.t('common.open'), onPress: () => openPush?.(data) }
        }),
    onArrival: () => undefined,
    onTap: (listener) => {
        openPush = listener;
        return () => (openPush = undefined);
    }
};
