import type { ReactNode } from 'react';
import type { Merchant } from '@contract/records/account';
import { useBrandName, useBrands } from '../../hooks/useBrands';
import { useLanguage } from '../../hooks/useLanguage';
import { useFeedChoices, type FeedChoices } from '../../stores/feed.store';
import type { FeedFilters } from '../../utils/feed-pages';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceChip } from '../common/ChoiceChip';

const MOST_BRAND_CHIPS = 3;

const choose = (change: Partial<FeedChoices>): void => void useFeedChoices.setState(change);

export function FeedChips({ shop, filters }: { shop: Merchant; filters: FeedFilters }): ReactNode {
    const { t } = useLanguage();
    const brandName = useBrandName();
    const brands = useBrands().data ?? [];
    const { brandId, unpriced = false, halves = false } = filters;
    const brandChips = shop.brandIds.map((id) => (
        <Chip
            key={id}
            label={brandName(id)}
            selected={id === brandId}
            onPress={() => choose({ brandId: id === brandId ? null : id })}
        />
    ));
    return (
        <ChipRow>
            <Chip label={t('feed.unpriced')} selected={unpriced} onPress={() => choose({ unpriced: !unpriced })} />
            {shop.halves.length > 0 && (
                <Chip label={t('feed.halves')} selected={halves} onPress={() => choose({ halves: !halves })} />
            )}
            {brandChips.length > MOST_BRAND_CHIPS ? (
                <ChoiceChip
                    label={t('feed.brand')}
                    choices={brands.filter(({ id }) => shop.brandIds.includes(id))}
                    chosenId={brandId}
                    onChange={(id) => choose({ brandId: id ?? null })}
                />
            ) : (
                brandChips.length > 1 && brandChips
            )}
        </ChipRow>
    );
}
