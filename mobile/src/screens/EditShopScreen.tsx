import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { ShopEditor } from '../components/shop/ShopEditor';
import { useShop } from '../hooks/useAccount';
import { useLanguage } from '../hooks/useLanguage';
import { useShopForm, useShopSaver } from '../hooks/useShopForm';
import type { ScreenProps } from '../navigation/routes';
import { askToConfirm, showToast } from '../stores/overlay.store';

export function EditShopScreen({ navigation }: ScreenProps<'EditShop'>): ReactNode {
    const { t } = useLanguage();
    const form = useShopForm(useShop() ?? {});
    const { edit } = useShopSaver();
    const { isDirty, isSubmitSuccessful } = form.formState;

    usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
        const question = {
            title: t('account.discardTitle'),
            hint: t('account.discardHint'),
            confirmLabel: t('account.discard')
        };
        void askToConfirm(question).then((leaves) => leaves && navigation.dispatch(data.action));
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
