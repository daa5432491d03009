import type { ReactNode } from 'react';
import { formatPrice } from '@contract/format';
import type { Conversation } from '@contract/records/chat';
import { useCarName } from '../../hooks/useBrands';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { StatusPill } from '../offer/OfferPills';

export function PinnedPart({
    part,
    offer,
    children
}: Pick<Conversation, 'part' | 'offer'> & { children?: ReactNode }): ReactNode {
    const { language } = useLanguage();
    const carName = useCarName();
    return (
        <Row testID="pinned-part">
            <Column grow>
                <AppText bold numberOfLines={1}>
                    {part.partName}
                </AppText>
                <AppText size="small" color="textSecondary" numberOfLines={1}>
                    {carName(part)}
                </AppText>
            </Column>
            {offer && (
                <Column style={{ alignItems: 'flex-end' }}>
                    <AppText bold color="brandText">
                        {formatPrice(offer.price, language)}
                    </AppText>
                    <Row>
                        <StatusPill status={offer.status} />
                    </Row>
                </Column>
            )}
            {children}
        </Row>
    );
}
