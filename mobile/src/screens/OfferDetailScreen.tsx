import { useEffect, useRef, useState, type ReactNode } from 'react';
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

interface OfferWithThreadProps {
    offer: Offer;
    syncedAt: number;
    onPricedAgain: (offerId: string) => void;
}

function OfferWithThread({ offer, syncedAt, onPricedAgain }: OfferWithThreadProps): ReactNode {
    const { t } = useLanguage();
    const otherName = useOtherName();
    const conversation = useConversation(offer.conversationId).data;
    // An older offer that he opened on purpose stays; the latest gives way to the one that he makes from here.
    const latestId = conversation?.offer?.id;
    const earlierLatestId = useRef(latestId);
    useEffect(() => {
        if (latestId && latestId !== offer.id && earlierLatestId.current === offer.id) onPricedAgain(latestId);
        earlierLatestId.current = latestId;
    }, [latestId, offer.id, onPricedAgain]);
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
    const [offerId, setOfferId] = useState(route.params.offerId);
    const query = useOffer(offerId);
    if (query.data)
        return <OfferWithThread offer={query.data} syncedAt={query.dataUpdatedAt} onPricedAgain={setOfferId} />;
    return (
        <Screen title={t('offers.offer')}>
            <Awaiting query={query} />
        </Screen>
    );
}
