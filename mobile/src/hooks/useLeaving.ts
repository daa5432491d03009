import { callApi } from '../services/api';
import { forgetUser, signOut } from '../services/session';
import { askToConfirm, showToast } from '../stores/overlay.store';
import { useAction, type Action } from './useAction';
import { useLanguage } from './useLanguage';

export function useSignOut(): Action {
    const { t } = useLanguage();
    return useAction(async () => {
        const question = {
            title: t('account.signOutTitle'),
            hint: t('account.signOutHint'),
            confirmLabel: t('account.signOut')
        };
        if (await askToConfirm(question)) await signOut();
    });
}

export function useDeletionRequest(): Action {
    const { t } = useLanguage();
    return useAction(async () => {
        const question = {
            title: t('account.deleteTitle'),
            hint: t('account.deleteHint'),
            confirmLabel: t('account.deleteConfirm')
        };
        if (!(await askToConfirm({ ...question, destructive: true }))) return;
        await callApi('requestDeletion');
        await forgetUser();
        showToast({ text: t('account.deleteReceived'), tone: 'success' });
    });
}
