import type { ReactNode } from 'react';
import type { MerchantStatus } from '@contract/records/account';
import { useLanguage } from '../../hooks/useLanguage';
import { EmptyState } from '../common/EmptyState';

/** Stands in for the feed while the shop may not see requests. */
export function ShopStatusNotice({ status }: { status: Exclude<MerchantStatus, 'approved'> }): ReactNode {
    const { t } = useLanguage();
    return (
        <EmptyState
            icon={status === 'pending' ? 'hourglass-outline' : 'ban-outline'}
            title={t(`account.${status}Title`)}
            hint={t(`account.${status}Hint`)}
        />
    );
}
