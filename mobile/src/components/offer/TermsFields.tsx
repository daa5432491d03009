import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { conditionLabels } from '@contract/format';
import { readWarrantyDays } from '@contract/input/warranty';
import { conditions } from '@contract/records/offer';
import { useLanguage } from '../../hooks/useLanguage';
import type { OfferForm } from '../../hooks/useOfferDraft';
import { Chip, ChipRow } from '../common/Chip';
import { Field } from '../common/Field';
import { FormText } from '../common/FormText';

const USUAL_WARRANTIES = [7, 14, 30];

export function ConditionField({ form }: { form: OfferForm }): ReactNode {
    const { t, language } = useLanguage();
    const chosen = useWatch({ control: form.control, name: 'condition' });
    return (
        <Field label={t('offers.condition')}>
            <ChipRow role="radiogroup" aria-label={t('offers.condition')}>
                {conditions.map((condition) => (
                    <Chip
                        key={condition}
                        role="radio"
                        label={conditionLabels[condition][language]}
                        selected={condition === chosen}
                        onPress={() => form.setValue('condition', condition)}
                    />
                ))}
            </ChipRow>
        </Field>
    );
}

/** A second tap on a choice takes it back, leaving the warranty unstated. */
export function WarrantyField({ form }: { form: OfferForm }): ReactNode {
    const { t } = useLanguage();
    const typed = useWatch({ control: form.control, name: 'warrantyDays' });
    const [asksOther, setAsksOther] = useState(false);
    const days = readWarrantyDays(typed).value;
    const isOther = asksOther || (typed !== '' && !USUAL_WARRANTIES.includes(days ?? 0));
    const choose = (text: string, other: boolean): void => {
        form.setValue('warrantyDays', text, { shouldValidate: true });
        setAsksOther(other);
    };
    return (
        <Field label={t('offers.warranty')}>
            <ChipRow>
                {USUAL_WARRANTIES.map((count) => (
                    <Chip
                        key={count}
                        label={t('common.days', { count })}
                        selected={!isOther && days === count}
                        onPress={() => choose(!isOther && days === count ? '' : String(count), false)}
                    />
                ))}
                <Chip label={t('offers.otherWarranty')} selected={isOther} onPress={() => choose('', !isOther)} />
            </ChipRow>
            {isOther && (
                <FormText
                    form={form}
                    name="warrantyDays"
                    label={t('offers.warrantyDays')}
                    hint={t('offers.warrantyHint')}
                    inputMode="numeric"
                    autoFocus={asksOther}
                    onFocus={() => setAsksOther(true)}
                />
            )}
        </Field>
    );
}
