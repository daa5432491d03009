import * as z from 'zod';
import { recordId, wholeNumber } from '../input/fields';
import { filter, paging } from '../input/query';
import { conversation, message } from '../records/chat';
import { pageOf } from '../records/common';
import type { Endpoint } from './endpoint';

export const chatEndpoints = {
    listConversations: {
        method: 'get',
        path: '/conversations',
        summary: "The user's threads, latest activity first",
        access: 'user',
        input: z.object(paging),
        reply: pageOf(conversation)
    },
    countUnread: {
        method: 'get',
        path: '/conversations/unread',
        summary: 'Unread messages over all threads',
        access: 'user',
        reply: z.object({ count: z.int() })
    },
    startConversation: {
        method: 'post',
        path: '/conversations',
        summary: "Open the thread with a request's customer, new or existing",
        access: 'approved',
        input: z.object({ requestId: recordId }),
        reply: conversation
    },
    readConversation: {
        method: 'get',
        path: '/conversations/:id',
        summary: 'One thread',
        access: 'user',
        reply: conversation
    },
    listMessages: {
        method: 'get',
        path: '/conversations/:id/messages',
        summary: 'Messages, newest first; `afterSeq` leaves out the ones already held',
        access: 'user',
        input: z.object({ afterSeq: filter(wholeNumber), ...paging }),
        reply: pageOf(message)
    }
} as const satisfies Record<string, Endpoint>;
