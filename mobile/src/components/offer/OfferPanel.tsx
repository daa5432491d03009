import type { ReactNode } from 'react';
import type { Offer } from '@contract/records/offer';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useRequest } from '../../hooks/useRequest';
import { isOpen } from '../../utils/feed-pages';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { PhotoRow } from '../common/PhotoViewer';
import { OfferActions, OfferFormButton } from './OfferActions';
import { OfferSummary } from './OfferSummary';

/** Shows only while the request is open and he holds no newer offer on it. */
function PriceAgain({ offer }: { offer: Offer }): ReactNode {
    const { t } = useLanguage();
    const now = useNow();
    const request = useRequest(offer.requestId).data;
    if (!request || !isOpen(request, now) || request.myOffer) return null;
    return (
        <Row>
            <OfferFormButton offer={offer} label={t('offers.priceAgain')} />
        </Row>
    );
}

/** The whole offer and what he can do with it, above its thread. */
export function OfferPanel({ offer }: { offer: Offer }): ReactNode {
    return (
        <Column testID="offer-panel" style={{ gap: 12 }}>
            <OfferSummary offer={offer} />
            <OfferActions offer={offer} />
            {['withdrawn', 'rejected', 'not_sold'].includes(offer.status) && <PriceAgain offer={offer} />}
            {(offer.note !== null || offer.photoUrls.length > 0) && (
                <Row wrap>
                    <PhotoRow urls={offer.photoUrls} size={48} />
                    {offer.note && (
                        <AppText size="small" color="textSecondary" style={{ flexGrow: 1, flexBasis: 160 }}>
                            {offer.note}
                        </AppText>
                    )}
                </Row>
            )}
        </Column>
    );
}
