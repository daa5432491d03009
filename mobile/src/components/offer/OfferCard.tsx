import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Offer } from '@contract/records/offer';
import { formatAge } from '../../utils/time';
import { Card } from '../common/Card';
import { Tappable } from '../common/Tappable';
import { OfferActions } from './OfferActions';
import { OfferSummary } from './OfferSummary';

/** An accepted offer waits on him, so only it brings its buttons to the list. */
export function OfferCard({ offer, now }: { offer: Offer; now: number }): ReactNode {
    const navigation = useNavigation();
    return (
        <Card testID="offer-card" style={{ gap: 12 }}>
            <Tappable onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}>
                <OfferSummary offer={offer} age={formatAge(offer.createdAt, now)} />
            </Tappable>
            {offer.status === 'accepted' && <OfferActions offer={offer} />}
        </Card>
    );
}
