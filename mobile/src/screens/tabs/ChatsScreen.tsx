import type { ReactNode } from 'react';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { TabScreen } from '../../components/common/Screen';
import { useConversations } from '../../hooks/useConversations';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';

export function ChatsScreen(): ReactNode {
    const { t } = useLanguage();
    const now = useNow();
    const conversations = useConversations();
    return (
        <TabScreen title={t('common.tabs.chats')} syncedAt={conversations.dataUpdatedAt}>
            <PagedList
                query={conversations}
                items={conversations.data ?? []}
                extraData={now}
                renderItem={(conversation) => <ConversationCard conversation={conversation} now={now} />}
                empty={<EmptyState icon="chatbubbles-outline" title={t('chat.none')} hint={t('chat.noneHint')} />}
                maintainVisibleContentPosition={{ disabled: true }}
            />
        </TabScreen>
    );
}
