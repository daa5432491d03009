import type { ReactNode } from 'react';
import { availabilityLabels } from '@contract/format';
import { useLanguage } from '../../hooks/useLanguage';
import type { MarkedListing } from '../../hooks/useListings';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { TermPills } from '../offer/OfferPills';

const looks = {
    available: { tone: 'success', icon: 'checkmark-circle' },
    reserved: { tone: 'warning', icon: 'time-outline' },
    sold: { tone: 'neutral', icon: 'lock-closed-outline' }
} as const;

export function ListingPills({ listing }: { listing: MarkedListing }): ReactNode {
    const { t, language } = useLanguage();
    return (
        <Row wrap gap="xs">
            {listing.isMine && <Pill tone="brand" icon="storefront-outline" text={t('listings.mine')} />}
            <Pill {...looks[listing.availability]} text={availabilityLabels[listing.availability][language]} />
            <TermPills {...listing} />
        </Row>
    );
}
