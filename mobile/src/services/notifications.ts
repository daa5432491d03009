import * as Notifications from 'expo-notifications';
import type { PushContent } from '@contract/socket';
import { productName } from '@contract/theme';
import { useLanguageStore } from '../stores/language.store';

Notifications.setNotificationHandler({
    handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false })
});

function dataOf({ request }: Notifications.Notification): PushContent['data'] {
    return request.content.data as PushContent['data'];
}

/** The phone's own notification tray. */
export const notifications = {
    isAllowed: async (): Promise<boolean> => {
        // Android asks for permission only once a channel exists. iOS ignores the call.
        const name = productName[useLanguageStore.getState().language];
        await Notifications.setNotificationChannelAsync('default', {
            name,
            importance: Notifications.AndroidImportance.HIGH
        });
        return (await Notifications.requestPermissionsAsync()).granted;
    },
    deviceToken: async (): Promise<string> => {
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return `${type}:${String(data)}`;
    },
    show: (content: PushContent): void =>
        void Notifications.scheduleNotificationAsync({ content, trigger: { channelId: 'default' } }),
    onArrival: (listener: (push: PushContent) => void): void =>
        void Notifications.addNotificationReceivedListener((notification) => {
            const { title, body } = notification.request.content;
            listener({ title: title ?? '', body: body ?? '', data: dataOf(notification) });
        }),
    /** Also fires for the tap that launched the app. */
    onTap: (listener: (data: PushContent['data']) => void): (() => void) => {
        const open = (response: Notifications.NotificationResponse | null): void => {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            listener(dataOf(response.notification));
        };
        open(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    }
};
