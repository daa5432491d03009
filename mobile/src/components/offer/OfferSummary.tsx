import type { ReactNode } from 'react';
import { formatPrice } from '@contract/format';
import { thumbnailOf } from '@contract/media';
import type { Offer } from '@contract/records/offer';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { StatusPill, TermPills } from './OfferPills';
import { PartLine } from './PartLine';

export function OfferSummary({ offer, age }: { offer: Offer; age?: string }): ReactNode {
    const { language } = useLanguage();
    const { part, photoUrls, price, status, condition, warrantyDays } = offer;
    const stands = status === 'sent' || status === 'accepted' || status === 'sold';
    return (
        <Column gap="sm">
            <PartLine part={part} age={age} thumbnailUrl={photoUrls[0] && thumbnailOf(photoUrls[0])} />
            <Row wrap style={{ justifyContent: 'space-between' }}>
                <AppText size="title" bold color={stands ? 'brandText' : 'textMuted'}>
                    {formatPrice(price, language)}
                </AppText>
                <Column>
                    <StatusPill status={status} />
                </Column>
            </Row>
            <Row wrap>
                <TermPills condition={condition} warrantyDays={warrantyDays} />
            </Row>
        </Column>
    );
}
