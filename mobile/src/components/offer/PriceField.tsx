import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { formatPrice } from '@contract/format';
import { readPrice } from '@contract/input/price';
import { describeProblem } from '@contract/problems';
import { typeSize } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import type { OfferForm } from '../../hooks/useOfferDraft';
import { useSettled } from '../../hooks/useSettled';
import { AppText } from '../common/AppText';
import { FormText } from '../common/FormText';

// Longer than the gap between two keys, so that "1,2" on the way to "1,250" is not scolded.
const TYPING_PAUSE_MS = 900;

/** Echoes the amount as it was understood, or says why it was not. */
export function PriceField({ form }: { form: OfferForm }): ReactNode {
    const { t, language } = useLanguage();
    const typed = useWatch({ control: form.control, name: 'price' });
    const [isPrefilled] = useState(typed !== '');
    const hasPaused = useSettled(typed, TYPING_PAUSE_MS) === typed;
    const { value, problem } = readPrice(typed);
    const doubt = problem && hasPaused && typed !== '' ? describeProblem(problem, language) : undefined;
    return (
        <FormText
            form={form}
            name="price"
            label={t('offers.price')}
            hint={value ? t('offers.echo', { price: formatPrice(value, language) }) : t('offers.priceHint')}
            error={form.errorOf('price') ?? doubt}
            inputMode="numeric"
            autoFocus
            selectTextOnFocus={isPrefilled}
            bold
            leftToRight
            style={{ fontSize: typeSize.display, minHeight: 64 }}
            after={
                <AppText bold color="textMuted">
                    {t('offers.currency')}
                </AppText>
            }
        />
    );
}
