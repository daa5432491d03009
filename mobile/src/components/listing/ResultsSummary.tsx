import type { ReactNode } from 'react';
import { formatPrice } from '@contract/format';
import type { ListingPage } from '@contract/records/listing';
import { unbroken } from '@contract/text';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Notice } from '../common/Pill';

/** Corrected words, and the price range. With more pages to come, it says how many prices it has seen. */
export function ResultsSummary({ pages }: { pages: ListingPage[] }): ReactNode {
    const { t, language } = useLanguage();
    const prices = pages.flatMap(({ items }) => items.map(({ price }) => price));
    if (prices.length === 0) return null;
    const [low, high] = [Math.min(...prices), Math.max(...prices)].map((price) =>
        unbroken(formatPrice(price, language))
    );
    const counted = t(pages.at(-1)?.nextCursor ? 'listings.newest' : 'listings.found', { count: prices.length });
    return (
        <Column gap="sm" style={{ paddingHorizontal: space.md, paddingVertical: space.xs }}>
            {pages[0]?.corrections.map((correction) => (
                <Notice key={correction.typed} text={t('listings.corrected', correction)} />
            ))}
            <AppText role="status" size="small" color="textSecondary">
                {`${counted} · ${low === high ? low : t('listings.range', { low, high })}`}
            </AppText>
        </Column>
    );
}
