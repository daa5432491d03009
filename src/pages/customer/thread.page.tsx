import type { VNode } from 'preact';
import { formatPrice } from '@contract/format';
import { describeOfferEvent } from '@contract/offer-events';
import type { Conversation, Message } from '@contract/records/chat';
import type { Page } from '@contract/records/common';
import { withQuery } from '../addresses';
import { HiddenFields, PhotoField, TextArea, type FormState } from '../components/form';
import { CustomerLayout } from '../components/layout';
import { CarName, Photos } from '../components/part';
import { RefusalNotice } from '../components/pieces';
import { formatMoment } from '../dates';
import { useVisit } from '../visit';
import { chatWords } from '../words/chat';
import { requestWords } from '../words/requests';
import { OfferStatusPill } from './offer-card';

interface ThreadPageProps {
    conversation: Conversation;
    messages: Page<Message>;
    cursor?: string;
    form: FormState;
}

function Bubble({ message, own }: { message: Message; own: boolean }): VNode {
    const { language } = useVisit();
    const words = chatWords[language];
    const time = <time dateTime={message.sentAt}>{formatMoment(message.sentAt, language)}</time>;
    if (message.event)
        return (
            <li class="bubble event">
                {describeOfferEvent(message.event, language)}
                <small>{time}</small>
            </li>
        );
    return (
        <li class={own ? 'bubble own' : 'bubble'}>
            {message.imageUrl && <Photos urls={[message.imageUrl]} />}
            <p class="written" dir="auto">
                {message.body}
            </p>
            <small>
                {time}{' '}
                {own && (
                    <span data-icon={message.readAt ? 'ticks' : 'check'}>
                        {' '}
                        {message.readAt ? words.read : words.delivered}
                    </span>
                )}
            </small>
        </li>
    );
}

function PinnedPart({ conversation, title }: { conversation: Conversation; title: string }): VNode {
    const { language, userId } = useVisit();
    const { part, offer, customerId, requestId } = conversation;
    return (
        <a
            class="card entry"
            id="pinned"
            data-live
            href={customerId === userId ? `/my/requests/${requestId}` : undefined}
        >
            <div>
                <h1>
                    <bdi>{title}</bdi>
                </h1>
                <p class="muted">
                    <bdi>{part.partName}</bdi> · <CarName part={part} />
                </p>
            </div>
            {offer && (
                <p class="pinned-price">
                    <span class="price">{formatPrice(offer.price, language)}</span>
                    <OfferStatusPill status={offer.status} />
                </p>
            )}
        </a>
    );
}

export function ThreadPage({ conversation, messages, cursor, form }: ThreadPageProps): VNode {
    const { language, userId } = useVisit();
    const words = chatWords[language];
    const path = `/my/chats/${conversation.id}`;
    const title = conversation.otherName ?? requestWords[language].deletedAccount;
    return (
        <CustomerLayout title={title} path={withQuery(path, { cursor })} section="chats">
            <div class="wrap narrow stack conversation">
                <PinnedPart conversation={conversation} title={title} />
                <section class="thread" aria-label={words.messages} tabIndex={0}>
                    <div class="stack" id="messages" data-live>
                        {messages.nextCursor && (
                            <a class="text-link" href={withQuery(path, { cursor: messages.nextCursor })}>
                                {words.older}
                            </a>
                        )}
                        <ol class="messages">
                            {messages.items.toReversed().map((message) => (
                                <Bubble message={message} own={message.senderId === userId} />
                            ))}
                        </ol>
                        {cursor && (
                            <a class="text-link" href={path}>
                                {words.newest}
                            </a>
                        )}
                    </div>
                </section>
                <RefusalNotice code={form.refusal} />
                <form class="composer" method="post" action={path} enctype="multipart/form-data" noValidate>
                    <HiddenFields values={{ formId: form.values.formId }} />
                    <TextArea
                        form={form}
                        name="body"
                        label={words.message}
                        rows={1}
                        optional
                        labelUnseen
                        placeholder={words.message}
                    />
                    <PhotoField form={form} label={words.addPhoto} />
                    <button class="button" data-icon="send">
                        {words.send}
                    </button>
                </form>
            </div>
        </CustomerLayout>
    );
}
