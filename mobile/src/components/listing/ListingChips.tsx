import type { ReactNode } from 'react';
import { cities } from '@contract/cities';
import { availabilityLabels, conditionLabels } from '@contract/format';
import { conditions } from '@contract/records/offer';
import { useBrands } from '../../hooks/useBrands';
import { useLanguage } from '../../hooks/useLanguage';
import type { ListingFilters } from '../../hooks/useListings';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceChip } from '../common/ChoiceChip';

const conditionChoices = conditions.map((id) => ({
    id,
    name_en: conditionLabels[id].en,
    name_ar: conditionLabels[id].ar
}));

interface ListingChipsProps {
    filters: ListingFilters;
    onChange: (change: ListingFilters) => void;
}

export function ListingChips({ filters, onChange }: ListingChipsProps): ReactNode {
    const { t, language } = useLanguage();
    return (
        <ChipRow>
            <ChoiceChip
                label={t('feed.brand')}
                choices={useBrands().data ?? []}
                chosenId={filters.brandId}
                onChange={(brandId) => onChange({ brandId })}
            />
            <ChoiceChip
                label={t('common.city')}
                choices={cities}
                chosenId={filters.city}
                onChange={(city) => onChange({ city })}
            />
            <ChoiceChip
                label={t('listings.condition')}
                choices={conditionChoices}
                chosenId={filters.condition}
                onChange={(chosen) => onChange({ condition: conditions.find((id) => id === chosen) })}
            />
            <Chip
                label={availabilityLabels.available[language]}
                selected={filters.available ?? false}
                onPress={() => onChange({ available: filters.available ? undefined : true })}
            />
        </ChipRow>
    );
}
