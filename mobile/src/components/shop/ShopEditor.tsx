import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { cities, cityLabel } from '@contract/cities';
import { useLanguage } from '../../hooks/useLanguage';
import type { Pin } from '../../hooks/useLocator';
import type { ShopForm } from '../../hooks/useShopForm';
import { maskPhone } from '../../utils/phone-mask';
import { Button } from '../common/Button';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { FormText } from '../common/FormText';
import { Notice } from '../common/Pill';
import { ScrollBody } from '../common/ScrollBody';
import { SelectField } from '../common/SelectField';
import { BrandsField } from './BrandsField';
import { PinField } from './PinField';

interface ShopEditorProps {
    form: ShopForm;
    onSave: () => void;
    above?: ReactNode;
    below?: ReactNode;
}

export function ShopEditor({ form, onSave, above, below }: ShopEditorProps): ReactNode {
    const { t, language } = useLanguage();
    const [isChoosingCity, setChoosingCity] = useState(false);
    const [city, brandIds, lat, lng] = useWatch({ control: form.control, name: ['city', 'brandIds', 'lat', 'lng'] });
    const asEdit = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    const setPin = (pin: Pin | null): void => {
        form.setValue('lat', pin?.lat ?? null, { shouldDirty: true });
        form.setValue('lng', pin?.lng ?? null, { shouldDirty: true });
    };
    const footer = (
        <>
            {form.failure && <Notice tone="danger" text={form.failure} />}
            <Button label={t('account.saveShop')} busy={form.formState.isSubmitting} onPress={onSave} />
        </>
    );
    return (
        <ScrollBody footer={footer}>
            {above}
            <BrandsField
                brandIds={brandIds}
                error={form.errorOf('brandIds')}
                onChange={(ids) => form.setValue('brandIds', ids, asEdit)}
            />
            <FormText form={form} name="shopName" label={t('account.shopName')} />
            <FormText form={form} name="ownerName" label={t('account.ownerName')} autoComplete="name" />
            <FormText
                form={form}
                name="phone"
                label={t('account.shopPhone')}
                inputMode="tel"
                mask={maskPhone}
                leftToRight
            />
            <SelectField
                label={t('common.city')}
                placeholder={t('common.chooseCity')}
                value={cityLabel(city, language)}
                error={form.errorOf('city')}
                onPress={() => setChoosingCity(true)}
            />
            <PinField pin={lat !== null && lng !== null ? { lat, lng } : null} onChange={setPin} />
            {below}
            {isChoosingCity && (
                <ChoiceSheet
                    takesTyped
                    title={t('common.chooseCity')}
                    choices={cities}
                    chosenIds={[city]}
                    onChoose={(id) => form.setValue('city', id, asEdit)}
                    onClose={() => setChoosingCity(false)}
                />
            )}
        </ScrollBody>
    );
}
