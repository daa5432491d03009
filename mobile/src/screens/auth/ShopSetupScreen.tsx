import type { ReactNode } from 'react';
import type { User } from '@contract/records/account';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/common/Layout';
import { LeaveButtons } from '../../components/profile/LeaveButtons';
import { ShopEditor } from '../../components/shop/ShopEditor';
import { useLanguage } from '../../hooks/useLanguage';
import { useShopForm } from '../../hooks/useShopForm';
import { useShopSaver } from '../../hooks/useShopSaver';

export function ShopSetupScreen({ user }: { user: User }): ReactNode {
    const { t } = useLanguage();
    const form = useShopForm({ ownerName: user.name, phone: user.phone });
    const { open } = useShopSaver();
    const heading = (
        <Column>
            <AppText role="heading" size="title" bold>
                {t('account.setupTitle')}
            </AppText>
            <AppText color="textSecondary">{t('account.setupHint')}</AppText>
        </Column>
    );
    return <ShopEditor form={form} onSave={form.submitWith(open)} above={heading} below={<LeaveButtons />} />;
}
