import type { ReactNode } from 'react';
import { formatPrice } from '@contract/format';
import type { Conversation } from '@contract/records/chat';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { PartTitle } from '../common/PartTitle';
import { StatusPill } from '../offer/OfferPills';

export function PinnedPart({
    part,
    offer,
    children
}: Pick<Conversation, 'part' | 'offer'> & { children?: ReactNode }): ReactNode {
    const { language } = useLanguage();
    return (
        <Row testID="pinned-part">
            <Column grow>
                <PartTitle part={part} lines={1} />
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
