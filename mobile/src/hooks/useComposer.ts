import { limits } from '@contract/limits';
import { describeProblem } from '@contract/problems';
import { characterCount, cleanParagraphs } from '@contract/text';
import { queueMessage, removeFromOutbox, retryMessage } from '../services/outbox';
import type { PhotoSource } from '../services/photo-picker';
import { useTypedStore, type Outgoing } from '../stores/outbox.store';
import type { Action } from './useAction';
import { useLanguage } from './useLanguage';
import { usePhotoPicker } from './usePhotos';

interface Composer {
    typed: string;
    setTyped: (text: string) => void;
    problem: string | undefined;
    canSend: boolean;
    send: () => void;
    picker: Action<PhotoSource>;
}

const isSendable = (body: string): boolean => body !== '' && characterCount(body) <= limits.messageBody;

export function useComposer(conversationId: string): Composer {
    const { language } = useLanguage();
    const typed = useTypedStore((texts) => texts[conversationId]) ?? '';
    const setTyped = (text: string): void => void useTypedStore.setState({ [conversationId]: text || undefined });
    const send = (): void => {
        // From the store, which the first tap of a double tap has already emptied.
        const body = cleanParagraphs(useTypedStore.getState()[conversationId] ?? '');
        if (!isSendable(body)) return;
        void queueMessage({ conversationId, body });
        setTyped('');
    };
    const picker = usePhotoPicker({
        place: `thread:${conversationId}`,
        room: limits.photosPerRecord,
        onKept: (photoId) => void queueMessage({ conversationId, body: null, photoId })
    });
    const body = cleanParagraphs(typed);
    const canSend = isSendable(body);
    const problem = body && !canSend ? describeProblem(`too_long:${limits.messageBody}`, language) : undefined;
    return { typed, setTyped, problem, canSend, send, picker };
}

export function useRefusedMessage(entry: Outgoing): { retry: () => void; remove: () => void } {
    return { retry: () => void retryMessage(entry), remove: () => void removeFromOutbox(entry) };
}
