import type { ReactNode } from 'react';
import { Awaiting } from '../components/common/Loaded';
import { Screen } from '../components/common/Screen';
import { OfferEditor } from '../components/offer/OfferEditor';
import { useLanguage } from '../hooks/useLanguage';
import { useOfferSubject } from '../hooks/useOfferSubject';
import type { ScreenProps } from '../navigation/routes';

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>): ReactNode {
    const { t } = useLanguage();
    const { requestId, offerId } = route.params;
    const { part, awaited, ...subject } = useOfferSubject(requestId, offerId);
    return (
        <Screen title={t(subject.offer?.status === 'sent' ? 'offers.editTitle' : 'offers.newTitle')}>
            {part ? <OfferEditor requestId={requestId} part={part} {...subject} /> : <Awaiting query={awaited} />}
        </Screen>
    );
}
