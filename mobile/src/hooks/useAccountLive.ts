import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../services/api';
import { accountKey } from '../services/session';
import { keepSocketConnected } from '../services/socket';
import { useAccount } from './useAccount';
import { useLanguage } from './useLanguage';
import { useOnline } from './useOnline';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket open and the account current, so that the waiting notice gives way by itself. */
export function useAccountLive(): void {
    const queryClient = useQueryClient();
    const refresh = (): void => void queryClient.invalidateQueries({ queryKey: accountKey });
    useEffect(keepSocketConnected, []);
    useSocketEvent('connect', refresh);
    useSocketEvent('account:changed', refresh);

    // The server words pushes in the account's language. A failure is tried again at the next start or reconnect.
    const { language } = useLanguage();
    const isOnline = useOnline();
    const savedLanguage = useAccount().data?.user.language;
    useEffect(() => {
        if (!isOnline || !savedLanguage || savedLanguage === language) return;
        callApi('editAccount', { input: { language } }).then(
            (account) => queryClient.setQueryData(accountKey, account),
            () => undefined
        );
    }, [isOnline, language, savedLanguage, queryClient]);
}
