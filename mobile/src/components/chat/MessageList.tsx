import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useThread, type ThreadEntry } from '../../hooks/useThread';
import { useSessionStore } from '../../stores/session.store';
import { formatMoment } from '../../utils/time';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Awaiting } from '../common/Loaded';
import { MessageBubble, OutgoingBubble } from './Bubble';
import { OfferEventCard } from './OfferEventCard';

// His own message keeps its row when the server stores it.
const keyOf = (entry: ThreadEntry, userId: string | null): string =>
    'seq' in entry ? (entry.senderId === userId && entry.clientId) || entry.id : entry.clientId;

export function MessageList({
    conversationId,
    ref
}: {
    conversationId: string;
    ref: Ref<FlatList<ThreadEntry>>;
}): ReactNode {
    const { t } = useLanguage();
    const now = useNow();
    const isOnline = useOnline();
    const userId = useSessionStore((session) => session.userId);
    const { query, entries, older } = useThread(conversationId);
    if (entries.length === 0) {
        return (
            <View style={styles.blank}>
                {query.data ? (
                    <EmptyState
                        icon="chatbubbles-outline"
                        title={t('chat.noMessages')}
                        hint={t('chat.noMessagesHint')}
                    />
                ) : (
                    <Awaiting query={query} />
                )}
            </View>
        );
    }
    const renderEntry = ({ item }: { item: ThreadEntry }): ReactElement => {
        if (!('seq' in item)) return <OutgoingBubble entry={item} />;
        if (item.event) return <OfferEventCard event={item.event} moment={formatMoment(item.sentAt, now)} />;
        return <MessageBubble message={item} isOwn={item.senderId === userId} now={now} />;
    };
    const readOlder = (): void => {
        if (older && !older.isBusy && isOnline) older.run();
    };
    return (
        <FlatList
            ref={ref}
            testID="messages"
            inverted
            tabIndex={0}
            data={entries}
            keyExtractor={(entry) => keyOf(entry, userId)}
            renderItem={renderEntry}
            initialNumToRender={16}
            windowSize={7}
            onEndReached={readOlder}
            ListFooterComponent={
                older && (
                    <Button
                        compact
                        variant="plain"
                        label={t('chat.older')}
                        busy={older.isBusy}
                        disabled={!isOnline}
                        onPress={readOlder}
                    />
                )
            }
            maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    blank: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
    content: { gap: 6, padding: space.md }
});
