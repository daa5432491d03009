import { create } from 'zustand';

export interface Toast {
    text: string;
    tone?: 'success' | 'danger';
    action?: { label: string; onPress: () => void };
}

export interface Question {
    title: string;
    hint?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

interface Overlays {
    toast: Toast | null;
    question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<Overlays>(() => ({ toast: null, question: null }));

export function showToast(toast: Toast | null): void {
    useOverlayStore.setState({ toast });
}

/** The app's own dialog, since Alert.alert does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
    useOverlayStore.getState().question?.answer(false);
    return new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
            useOverlayStore.setState({ question: null });
            resolve(confirmed);
        };
        useOverlayStore.setState({ question: { ...question, answer } });
    });
}
