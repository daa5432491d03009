import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PushContent } from '@contract/socket';
import { navigationRef } from '../navigation/routes';
import { callApi } from '../services/api';
import { notifications } from '../services/notifications';
import { localPushGateway, pushGateway } from '../services/push-gateway';
import { showToast } from '../stores/overlay.store';
import { useShop } from './useAccount';
import { useAction, type Action } from './useAction';
import { useLanguage } from './useLanguage';
import { useShopSaver } from './useShopSaver';

function isOnScreen({ opens, conversationId }: PushContent['data']): boolean {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    // The feed has its own button for new requests, and an open thread shows its messages.
    if (route?.name === 'Requests') return opens === 'feed' || opens === 'request';
    return route?.name === 'Thread' && opens === 'thread' && route.params.conversationId === conversationId;
}

// The phone shows a relayed push by itself.
if (pushGateway === localPushGateway) {
    pushGateway.onReceive((push) => {
        if (!focusManager.isFocused() || !isOnScreen(push.data)) notifications.show(push);
    });
}

function openPush({ opens, requestId, offerId, conversationId }: PushContent['data']): void {
    if (opens === 'thread' && conversationId) navigationRef.navigate('Thread', { conversationId });
    else if (opens === 'offer' && offerId) navigationRef.navigate('OfferDetail', { offerId });
    else if (opens === 'request' && requestId) navigationRef.navigate('RequestDetail', { requestId });
    else navigationRef.navigate('Tabs', { screen: 'Requests' }, { pop: true });
}

async function register(): Promise<boolean> {
    const token = await pushGateway.register();
    await callApi('savePushToken', { input: { token } });
    return token !== null;
}

/** A query, so that it runs once a start and is tried again when the signal returns. */
function useRegistration(): UseQueryResult<boolean> {
    return useQuery({
        queryKey: ['pushRegistration'],
        queryFn: register,
        enabled: useShop()?.pushEnabled === true,
        staleTime: Infinity
    });
}

export function usePush(isNavigationReady: boolean): void {
    useRegistration();
    useEffect(() => (isNavigationReady ? notifications.onTap(openPush) : undefined), [isNavigationReady]);
}

export function usePushToggle(): Action<boolean> & { isOn: boolean } {
    const { t } = useLanguage();
    const registration = useRegistration();
    const { edit } = useShopSaver();
    const action = useAction(async (pushEnabled: boolean) => {
        await edit({ pushEnabled });
        const isRefused = pushEnabled && (await registration.refetch({ throwOnError: true })).data === false;
        if (isRefused) showToast({ text: t('account.notificationsRefused'), tone: 'danger' });
    });
    return { ...action, isOn: useShop()?.pushEnabled === true && registration.data !== false };
}
