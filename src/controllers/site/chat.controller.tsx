import { randomUUID } from 'node:crypto';
import { limits } from '@contract/limits';
import { messageInput } from '@contract/socket';
import type { FormState } from '../../pages/components/form';
import { ChatsPage } from '../../pages/customer/chats.page';
import { ThreadPage } from '../../pages/customer/thread.page';
import { listConversations, listMessages, readConversation } from '../../services/chat/chat-read.service';
import { markRead, sendMessage } from '../../services/chat/chat-write.service';
import type { Context } from '../../services/context';
import { parseOrRefuse } from '../../services/refusal';
import { receivePhotoForm, refusedForm, textsOf } from './forms';
import { idIn, LIST_LENGTH, type CustomerCall, type PageHandler, type Reply } from './site';

async function threadPage(context: Context, { request, caller }: CustomerCall, form: FormState): Promise<Reply> {
    const id = idIn(request);
    const { cursor } = textsOf(request.query);
    const conversation = (await readConversation(context, caller, id)).value;
    // Marked before the list is read, so that no message counts as read without having been shown.
    if (!cursor) await markRead(context, caller, id);
    const messages = (await listMessages(context, caller, id, { cursor, limit: limits.page.usual })).value;
    return <ThreadPage conversation={conversation} messages={messages} cursor={cursor} form={form} />;
}

export const showChats: PageHandler<CustomerCall> = async (context, { request, caller }) => {
    const { cursor } = textsOf(request.query);
    const chats = await listConversations(context, caller, { cursor, limit: LIST_LENGTH });
    return <ChatsPage chats={chats.value} cursor={cursor} />;
};

export const showThread: PageHandler<CustomerCall> = (context, call) =>
    threadPage(context, call, { values: { formId: randomUUID() } });

/** A photo with words goes as two messages, the photo first. */
export const postMessageForm: PageHandler<CustomerCall> = async (context, call) => {
    const conversationId = idIn(call.request);
    const { form, clientId, photoError } = await receivePhotoForm(context, call, 1);
    try {
        if (photoError) throw photoError;
        const { body = '' } = form.values;
        const images = form.photoUrls.map((imageUrl) => ({ kind: 'image', imageUrl }));
        const drafts = body.trim() || images.length === 0 ? [...images, { kind: 'text', body }] : images;
        const messages = drafts.map((draft, index) =>
            parseOrRefuse(messageInput, { ...draft, conversationId, clientId: `${clientId}-${index}` })
        );
        for (const message of messages) await sendMessage(context, call.caller, message);
        return { seeOther: `/my/chats/${conversationId}` };
    } catch (error) {
        return threadPage(context, call, refusedForm(context, call.response, form, error));
    }
};
