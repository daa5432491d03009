import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { halfInput } from '@contract/endpoints/shop';
import { halfSections, type Half } from '@contract/records/account';
import { useBrandName, useBrands } from '../../hooks/useBrands';
import { useContractForm } from '../../hooks/useContractForm';
import { useLanguage } from '../../hooks/useLanguage';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { Field } from '../common/Field';
import { FormText } from '../common/FormText';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Pill';
import { SelectField } from '../common/SelectField';

interface HalfFormProps {
    brandIds: string[];
    half?: Half;
    onSave: (half: Half) => Promise<void>;
    onCancel: () => void;
}

export function HalfForm({ brandIds, half, onSave, onCancel }: HalfFormProps): ReactNode {
    const { t } = useLanguage();
    const brandName = useBrandName();
    const brands = useBrands().data?.filter(({ id }) => brandIds.includes(id)) ?? [];
    const [isChoosingBrand, setChoosingBrand] = useState(false);
    const form = useContractForm<Record<keyof Half, string>, Half>(halfInput, {
        brandId: half?.brandId ?? brandIds[0] ?? '',
        model: half?.model ?? '',
        yearFrom: String(half?.yearFrom ?? ''),
        yearTo: String(half?.yearTo ?? ''),
        section: half?.section ?? 'front'
    });
    const [brandId, section] = useWatch({ control: form.control, name: ['brandId', 'section'] });
    const save = (): void => {
        // One year alone is a range of one.
        if (form.getValues('yearTo').trim() === '') form.setValue('yearTo', form.getValues('yearFrom'));
        form.submitWith(onSave)();
    };
    return (
        <Card>
            <SelectField
                label={t('feed.brand')}
                placeholder={t('feed.brand')}
                value={brandName(brandId)}
                onPress={() => setChoosingBrand(true)}
            />
            <FormText form={form} name="model" label={t('feed.model')} autoCorrect={false} autoFocus />
            <Row style={styles.years}>
                {(['yearFrom', 'yearTo'] as const).map((name) => (
                    <Column key={name} grow>
                        <FormText form={form} name={name} label={t(`feed.${name}`)} inputMode="numeric" />
                    </Column>
                ))}
            </Row>
            <Field label={t('feed.section')}>
                <ChipRow role="radiogroup" aria-label={t('feed.section')}>
                    {halfSections.map((choice) => (
                        <Chip
                            key={choice}
                            role="radio"
                            label={t(`feed.sections.${choice}`)}
                            selected={choice === section}
                            onPress={() => form.setValue('section', choice)}
                        />
                    ))}
                </ChipRow>
            </Field>
            {form.failure && <Notice tone="danger" text={form.failure} />}
            <Row>
                <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
                <Button
                    label={t('common.save')}
                    busy={form.formState.isSubmitting}
                    onPress={save}
                    style={styles.save}
                />
            </Row>
            {isChoosingBrand && (
                <ChoiceSheet
                    title={t('feed.brand')}
                    choices={brands}
                    chosenIds={[brandId]}
                    onChoose={(id) => form.setValue('brandId', id)}
                    onClose={() => setChoosingBrand(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ years: { alignItems: 'flex-start' }, save: { flex: 1 } });
