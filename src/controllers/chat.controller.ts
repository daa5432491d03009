import type { chatEndpoints } from '@contract/endpoints/chat';
import { countUnread, listConversations, listMessages, readConversation } from '../services/chat/chat-read.service';
import { startConversation } from '../services/chat/chat-write.service';
import type { Controller } from './controller';

export const chatController: Controller<typeof chatEndpoints> = {
    listConversations: (context, { caller, input }) => listConversations(context, caller, input),
    countUnread: (context, { caller }) => countUnread(context, caller),
    startConversation: (context, { caller, input }) => startConversation(context, caller, input),
    readConversation: (context, { caller, id }) => readConversation(context, caller, id),
    listMessages: (context, { caller, id, input }) => listMessages(context, caller, id, input)
};
