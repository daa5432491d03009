import type { ErrorBody } from '@contract/errors';
import type { Message } from '@contract/records/chat';
import { useOutboxStore, type Outgoing } from '../stores/outbox.store';
import { ApiError, isApiError } from '../utils/api-error';
import { newId } from '../utils/new-id';
import { noteMessage } from './chat-cache';
import { toApiError } from './http';
import { discardKeptPhoto, uploadKeptPhoto } from './photo-upload';
import { socket } from './socket';

const ACK_TIMEOUT_MS = 12_000;
const RETRY_PAUSE_MS = 4000;

const sendingIn = new Set<string>();
let nextTry: ReturnType<typeof setTimeout> | undefined;

async function changeQueue(change: (queue: Outgoing[]) => Outgoing[]): Promise<void> {
    await useOutboxStore.setState(({ queue }) => ({ queue: change(queue) }));
}

function amend({ clientId }: Outgoing, fields: Partial<Outgoing>): Promise<void> {
    return changeQueue((queue) =>
        queue.map((entry) => (entry.clientId === clientId ? { ...entry, ...fields } : entry))
    );
}

export async function removeFromOutbox({ clientId, photoId }: Outgoing): Promise<void> {
    await changeQueue((queue) => queue.filter((entry) => entry.clientId !== clientId));
    if (photoId) discardKeptPhoto(photoId);
}

async function emit({ conversationId, clientId, body, imageUrl }: Outgoing): Promise<Message> {
    const input = { conversationId, clientId, kind: imageUrl ? 'image' : 'text', body, imageUrl } as const;
    const link = socket.id;
    const reply = (await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('message:send', input)
        .catch(() => {
            // Silence on a link that still looks open means that it is dead.
            if (socket.connected && socket.id === link) socket.disconnect().connect();
            throw new ApiError('unreachable');
        })) as Message | ErrorBody;
    if ('error' in reply) throw toApiError(reply);
    return reply;
}

/** Takes the entry one step on. It fails only when the same step should be tried again later. */
async function advance(entry: Outgoing): Promise<void> {
    try {
        if (entry.photoId && !entry.imageUrl)
            return await amend(entry, { imageUrl: await uploadKeptPhoto(entry.photoId) });
        noteMessage(await emit(entry));
        await removeFromOutbox(entry);
    } catch (error) {
        if (!isApiError(error)) return amend(entry, { refusal: 'photo_broken' });
        if (error.isPassing || error.code === 'signed_out') throw error;
        if (!error.fields.imageUrl) return amend(entry, { refusal: error.code });
        // The server has cleared an upload that waited too long.
        await amend(entry, { imageUrl: undefined });
        throw error;
    }
}

const pending = (): Outgoing[] => useOutboxStore.getState().queue.filter(({ refusal }) => !refusal);

/** One at a time, which keeps a thread in order. Threads do not wait for each other. */
async function drain(conversationId: string): Promise<void> {
    if (sendingIn.has(conversationId)) return;
    sendingIn.add(conversationId);
    const first = (): Outgoing | undefined => pending().find((entry) => entry.conversationId === conversationId);
    try {
        for (let entry = first(); entry && socket.connected; entry = first()) await advance(entry);
    } catch {
        clearTimeout(nextTry);
        nextTry = setTimeout(flushOutbox, RETRY_PAUSE_MS);
    } finally {
        sendingIn.delete(conversationId);
    }
}

export function flushOutbox(): void {
    for (const conversationId of new Set(pending().map((entry) => entry.conversationId))) void drain(conversationId);
}

/** Stored before it is sent, with the `clientId` that every resend repeats. */
export async function queueMessage(message: Pick<Outgoing, 'conversationId' | 'body' | 'photoId'>): Promise<void> {
    await changeQueue((queue) => [...queue, { ...message, clientId: newId() }]).finally(flushOutbox);
}

export async function retryMessage(entry: Outgoing): Promise<void> {
    await amend(entry, { refusal: undefined }).finally(flushOutbox);
}
