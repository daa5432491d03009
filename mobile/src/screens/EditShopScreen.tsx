import { useEffect, type ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { ShopEditor } from '../components/shop/ShopEditor';
import { useShop } from '../hooks/useAccount';
import { useLanguage } from '../hooks/useLanguage';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useShopForm } from '../hooks/useShopForm';
import { useShopSaver } from '../hooks/useShopSaver';
import type { ScreenProps } from '../navigation/routes';
import { showToast } from '../stores/overlay.store';

export function EditShopScreen({ navigation }: ScreenProps<'EditShop'>): ReactNode {
    const { t } = useLanguage();
    const form = useShopForm(useShop() ?? {});
    const { edit } = useShopSaver();
    const { isDirty, isSubmitSuccessful } = form.formState;

    useLeaveGuard(isDirty && !isSubmitSuccessful, {
        title: t('account.discardTitle'),
        hint: t('account.discardHint'),
        confirmLabel: t('account.discard')
    });
    // After the render that lifts the guard above, or leaving would ask the question.
    useEffect(() => {
        if (!isSubmitSuccessful) return;
        showToast({ text: t('account.saved'), tone: 'success' });
        navigation.goBack();
    }, [isSubmitSuccessful, navigation, t]);

    return (
        <Screen title={t('account.editShop')}>
            <ShopEditor form={form} onSave={form.submitWith(edit)} />
        </Screen>
    );
}
