import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Conversation } from '@contract/records/chat';
import { PinnedPart } from '../components/chat/PinnedPart';
import { Thread } from '../components/chat/Thread';
import { Button } from '../components/common/Button';
import { Icon } from '../components/common/Icon';
import { Loaded } from '../components/common/Loaded';
import { Screen } from '../components/common/Screen';
import { Tappable } from '../components/common/Tappable';
import { useShop } from '../hooks/useAccount';
import { useConversation, useOtherName } from '../hooks/useConversations';
import { useLanguage } from '../hooks/useLanguage';
import type { ScreenProps } from '../navigation/routes';

/** Leads to the offer, or to making one. In a thread where he is the customer it only informs. */
function ThreadSubject({
    conversation: { part, offer, requestId, merchantId }
}: {
    conversation: Conversation;
}): ReactNode {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const shop = useShop();
    const isSeller = shop?.userId === merchantId;
    if (isSeller && offer) {
        return (
            <Tappable onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}>
                <PinnedPart part={part} offer={offer}>
                    <Icon name="chevron-forward" color="textMuted" />
                </PinnedPart>
            </Tappable>
        );
    }
    return (
        <PinnedPart part={part} offer={offer}>
            {isSeller && shop.status === 'approved' && (
                <Button
                    compact
                    label={t('offers.newTitle')}
                    onPress={() => navigation.navigate('OfferForm', { requestId })}
                />
            )}
        </PinnedPart>
    );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
    const { t } = useLanguage();
    const otherName = useOtherName();
    const query = useConversation(route.params.conversationId);
    return (
        <Screen title={query.data ? otherName(query.data) : t('chat.chat')}>
            <Loaded query={query}>
                {(conversation) => (
                    <Thread conversationId={conversation.id} pinned={<ThreadSubject conversation={conversation} />} />
                )}
            </Loaded>
        </Screen>
    );
}
