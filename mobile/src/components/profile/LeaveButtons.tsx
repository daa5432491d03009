import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useDeletionRequest, useSignOut } from '../../hooks/useLeaving';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';

export function LeaveButtons(): ReactNode {
    const { t } = useLanguage();
    const signOut = useSignOut();
    const deletion = useDeletionRequest();
    return (
        <Column gap="sm">
            <Button
                variant="quiet"
                icon="log-out-outline"
                label={t('account.signOut')}
                busy={signOut.isBusy}
                onPress={signOut.run}
            />
            <Button
                variant="quiet"
                icon="trash-outline"
                label={t('account.deleteData')}
                busy={deletion.isBusy}
                onPress={deletion.run}
            />
        </Column>
    );
}
