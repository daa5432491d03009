import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeOfferEvent } from '@contract/offer-events';
import type { Conversation } from '@contract/records/chat';
import { radius } from '@contract/theme';
import { useCarName } from '../../hooks/useBrands';
import { useOtherName } from '../../hooks/useConversations';
import { useLanguage } from '../../hooks/useLanguage';
import { themedStyles } from '../../hooks/useTheme';
import { useOutboxStore } from '../../stores/outbox.store';
import { useSessionStore } from '../../stores/session.store';
import { formatAge } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { PartThumbnail } from '../common/PartThumbnail';

/** The last message in a line. One that is still on the phone comes first, so that he does not think it sent. */
function useLastLine({ id, lastMessage }: Conversation): string {
    const { t, language } = useLanguage();
    const unsent = useOutboxStore(({ queue }) => queue.filter((entry) => entry.conversationId === id).at(-1));
    if (unsent)
        return `${t(unsent.refusal ? 'chat.ticks.failed' : 'chat.ticks.pending')}: ${unsent.body ?? t('chat.photo')}`;
    if (!lastMessage) return t('chat.noMessages');
    if (lastMessage.event) return describeOfferEvent(lastMessage.event, language);
    return lastMessage.body || t(lastMessage.imageUrl ? 'chat.photo' : 'chat.erased');
}

export function ConversationCard({ conversation, now }: { conversation: Conversation; now: number }): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const navigation = useNavigation();
    const carName = useCarName();
    const otherName = useOtherName();
    const lastLine = useLastLine(conversation);
    const { id, part, merchantId, unreadMerchant, unreadCustomer, lastMessage, lastMessageAt } = conversation;
    const unread = useSessionStore((session) => session.userId) === merchantId ? unreadMerchant : unreadCustomer;
    return (
        <Card
            testID="chat-card"
            onPress={() => navigation.navigate('Thread', { conversationId: id })}
            style={styles.card}
        >
            <PartThumbnail url={null} brandId={part.brandId} size={48} />
            <Column grow>
                <Row>
                    <AppText bold numberOfLines={1} style={styles.line}>
                        {part.partName}
                    </AppText>
                    <AppText size="caption" color={unread > 0 ? 'brandText' : 'textMuted'}>
                        {formatAge(lastMessageAt, now)}
                    </AppText>
                </Row>
                <AppText size="caption" color="textMuted" numberOfLines={1}>
                    {t('chat.about', { name: otherName(conversation), car: carName(part) })}
                </AppText>
                <Row>
                    <AppText
                        size="small"
                        bold={unread > 0}
                        color={unread > 0 ? 'text' : 'textSecondary'}
                        // Cut short, 38,000 would read as 8,000 in an Arabic line.
                        numberOfLines={lastMessage?.event ? 2 : 1}
                        style={styles.line}
                    >
                        {lastLine}
                    </AppText>
                    {unread > 0 && (
                        <AppText
                            role="img"
                            aria-label={t('chat.unread', { unread })}
                            size="caption"
                            bold
                            centered
                            color="onBrand"
                            style={styles.badge}
                        >
                            {unread > 99 ? '99+' : unread}
                        </AppText>
                    )}
                </Row>
            </Column>
        </Card>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
        line: { flex: 1 },
        badge: {
            minWidth: 22,
            paddingHorizontal: 6,
            paddingVertical: 2,
            borderRadius: radius.chip,
            overflow: 'hidden',
            backgroundColor: palette.brand
        }
    })
);
