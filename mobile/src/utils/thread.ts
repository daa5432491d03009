import type { Message } from '@contract/records/chat';
import type { Receipt } from '@contract/socket';

/** Every list here is newest first. Reading marks all that came before, so one read message vouches for those. */
export function mergeMessages(held: Message[], fresh: Message[]): Message[] {
    const bySeq = new Map(held.map((message) => [message.seq, message]));
    for (const message of fresh) if (message.readAt || !bySeq.has(message.seq)) bySeq.set(message.seq, message);
    const readBySender = new Map<string, string>();
    return [...bySeq.values()]
        .sort((one, other) => other.seq - one.seq)
        .map((message) => {
            if (message.readAt) readBySender.set(message.senderId, message.readAt);
            const readAt = readBySender.get(message.senderId);
            return readAt && !message.readAt ? { ...message, readAt } : message;
        });
}

export function withReceipt(messages: Message[], { userId, seq, at }: Receipt): Message[] {
    return messages.map((message) =>
        message.seq <= seq && message.senderId !== userId && !message.readAt ? { ...message, readAt: at } : message
    );
}

/** A thread's numbers have no gaps, so this is the last one before the first that was missed. */
export function wholeUpTo(messages: Message[]): number | undefined {
    const oldest = messages.at(-1)?.seq ?? 0;
    return messages.find(({ seq }, index) => seq - oldest === messages.length - 1 - index)?.seq;
}
