import { readAgain } from '../services/cached-pages';
import { changeThread, everyChatKey, noteMessage, refreshChats } from '../services/chat-cache';
import { flushOutbox } from '../services/outbox';
import { withReceipt } from '../utils/thread';
import { useSocketEvent } from './useSocketEvent';

/** A stored message is a delivered one, so `message:delivered` adds nothing to its acknowledgement. */
export function useChatLive(): void {
    useSocketEvent('connect', () => {
        flushOutbox();
        void readAgain(everyChatKey);
    });
    useSocketEvent('message:new', noteMessage);
    useSocketEvent('message:read', (receipt) => {
        changeThread(receipt.conversationId, (messages) => withReceipt(messages, receipt));
        refreshChats();
    });
}
