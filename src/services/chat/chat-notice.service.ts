import type { Message } from '@contract/records/chat';
import { rooms } from '../../gateways/live.gateway';
import type { Context } from '../context';

/** Call after the commit. The sender's room gets it too, for his other devices. */
export function announceMessage({ live }: Context, message: Message, recipientId: string): void {
    const { conversationId, senderId, seq, sentAt } = message;
    live.to([rooms.user(recipientId), rooms.user(senderId)]).emit('message:new', message);
    live.to(rooms.user(senderId)).emit('message:delivered', { conversationId, userId: recipientId, seq, at: sentAt });
}
