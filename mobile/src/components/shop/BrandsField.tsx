import { useState, type ReactNode } from 'react';
import { useBrandName, useBrands } from '../../hooks/useBrands';
import { useLanguage } from '../../hooks/useLanguage';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { Field } from '../common/Field';
import { Awaiting } from '../common/Loaded';
import { Sheet } from '../common/Sheet';

interface BrandsFieldProps {
    brandIds: string[];
    error?: string;
    onChange: (brandIds: string[]) => void;
}

export function BrandsField({ brandIds, error, onChange }: BrandsFieldProps): ReactNode {
    const { t } = useLanguage();
    const brands = useBrands();
    const brandName = useBrandName();
    const [isChoosing, setChoosing] = useState(false);
    const toggle = (id: string): void =>
        onChange(brandIds.includes(id) ? brandIds.filter((kept) => kept !== id) : [...brandIds, id]);
    const sheet = { title: t('account.chooseBrands'), onClose: () => setChoosing(false) };
    return (
        <Field label={t('account.brands')} error={error}>
            <ChipRow>
                {brandIds.map((id) => (
                    <Chip
                        key={id}
                        selected
                        role="button"
                        icon="close"
                        label={brandName(id)}
                        spokenLabel={t('account.removeBrand', { brand: brandName(id) })}
                        onPress={() => toggle(id)}
                    />
                ))}
                <Chip icon="add" label={t('account.chooseBrands')} onPress={() => setChoosing(true)} />
            </ChipRow>
            {isChoosing &&
                (brands.data ? (
                    <ChoiceSheet
                        {...sheet}
                        multiple
                        choices={brands.data.filter(({ active }) => active)}
                        chosenIds={brandIds}
                        onChoose={toggle}
                    />
                ) : (
                    <Sheet {...sheet}>
                        <Awaiting query={brands} />
                    </Sheet>
                ))}
        </Field>
    );
}
