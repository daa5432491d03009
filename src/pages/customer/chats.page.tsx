import type { VNode } from 'preact';
import type { Language } from '@contract/language';
import { describeOfferEvent } from '@contract/offer-events';
import type { Conversation, Message } from '@contract/records/chat';
import type { Page } from '@contract/records/common';
import { withQuery } from '../addresses';
import { CustomerLayout } from '../components/layout';
import { CarName } from '../components/part';
import { EmptyState, Pager } from '../components/pieces';
import { formatAge } from '../dates';
import { useVisit } from '../visit';
import { chatWords } from '../words/chat';
import { commonWords } from '../words/common';
import { requestWords } from '../words/requests';

function previewOf(message: Message, language: Language): string {
    if (message.event) return describeOfferEvent(message.event, language);
    return message.body || (message.imageUrl ? commonWords[language].photo : '');
}

function ChatEntry({ conversation }: { conversation: Conversation }): VNode {
    const { language, userId } = useVisit();
    const { id, otherName, part, lastMessage, lastMessageAt } = conversation;
    const unread = conversation.customerId === userId ? conversation.unreadCustomer : conversation.unreadMerchant;
    return (
        <a class="card entry" href={`/my/chats/${id}`}>
            <span class="disc" data-icon="shop" />
            <div>
                <h2>
                    <bdi>{otherName ?? requestWords[language].deletedAccount}</bdi>
                </h2>
                <p class="muted">
                    <bdi>{part.partName}</bdi> · <CarName part={part} /> · {formatAge(lastMessageAt, language)}
                </p>
                {lastMessage && (
                    <p class="secondary two-lines">
                        <bdi>{previewOf(lastMessage, language)}</bdi>
                    </p>
                )}
            </div>
            {unread > 0 && (
                <span class="count">
                    <span class="unseen">{chatWords[language].unread} </span>
                    {unread}
                </span>
            )}
        </a>
    );
}

export function ChatsPage({ chats, cursor }: { chats: Page<Conversation>; cursor?: string }): VNode {
    const { language } = useVisit();
    const words = chatWords[language];
    const title = commonWords[language].chats;
    return (
        <CustomerLayout title={title} path={withQuery('/my/chats', { cursor })} section="chats">
            <div class="wrap narrow page stack" id="chats" data-live>
                <h1>{title}</h1>
                {chats.items.map((conversation) => (
                    <ChatEntry conversation={conversation} />
                ))}
                {chats.items.length === 0 && (
                    <EmptyState icon="chat" title={words.noChats} hint={words.noChatsHint}>
                        <a class="button quiet" href="/my/requests">
                            {requestWords[language].myRequests}
                        </a>
                    </EmptyState>
                )}
                <Pager firstPage="/my/chats" cursor={cursor} nextCursor={chats.nextCursor} />
            </div>
        </CustomerLayout>
    );
}
