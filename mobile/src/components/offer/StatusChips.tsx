import type { ReactNode } from 'react';
import { groupDigits } from '@contract/format';
import { offerStatusLabels } from '@contract/offer-events';
import { offerStatuses, type OfferCounts, type OfferStatus } from '@contract/records/offer';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { Chip, ChipRow } from '../common/Chip';

interface StatusChipsProps {
    counts: OfferCounts;
    chosen: OfferStatus | undefined;
    onChoose: (status: OfferStatus | undefined) => void;
}

/** Empty groups are left out: all seven would fill three rows of a small phone. */
export function StatusChips({ counts, chosen, onChoose }: StatusChipsProps): ReactNode {
    const { t, language } = useLanguage();
    const total = offerStatuses.reduce((sum, status) => sum + counts[status], 0);
    if (total === 0) return null;
    const chip = (status: OfferStatus | undefined, name: string, count: number): ReactNode => (
        <Chip
            key={name}
            role="radio"
            label={`${name} ${groupDigits(count)}`}
            selected={status === chosen}
            onPress={() => onChoose(status)}
        />
    );
    return (
        <ChipRow role="radiogroup" aria-label={t('offers.byStatus')} style={{ paddingHorizontal: space.md }}>
            {chip(undefined, t('offers.all'), total)}
            {offerStatuses
                .filter((status) => counts[status] > 0 || status === chosen)
                .map((status) => chip(status, offerStatusLabels[status][language], counts[status]))}
        </ChipRow>
    );
}
