import type { ReactNode } from 'react';
import type { Offer } from '@contract/records/offer';
import { PinnedPart } from '../components/chat/PinnedPart';
import { Thread } from '../components/chat/Thread';
import { Awaiting } from '../components/common/Loaded';
import { Screen } from '../components/common/Screen';
import { OfferPanel } from '../components/offer/OfferPanel';
import { useConversation, useOtherName } from '../hooks/useConversations';
import { useLanguage } from '../hooks/useLanguage';
import { useOffer } from '../hooks/useOffers';
import type { ScreenProps } from '../navigation/routes';

function OfferWithThread({ offer, syncedAt }: { offer: Offer; syncedAt: number }): ReactNode {
    const { t } = useLanguage();
    const otherName = useOtherName();
    const conversation = useConversation(offer.conversationId).data;
    const title = conversation?.otherName ? t('offers.offerTo', { name: otherName(conversation) }) : t('offers.offer');
    return (
        <Screen title={title} syncedAt={syncedAt}>
            <Thread
                conversationId={offer.conversationId}
                pinned={<OfferPanel offer={offer} />}
                pinnedWhileTyping={<PinnedPart part={offer.part} offer={offer} />}
            />
        </Screen>
    );
}

export function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>): ReactNode {
    const { t } = useLanguage();
    const query = useOffer(route.params.offerId);
    if (query.data) return <OfferWithThread offer={query.data} syncedAt={query.dataUpdatedAt} />;
    return (
        <Screen title={t('offers.offer')}>
            <Awaiting query={query} />
        </Screen>
    );
}
