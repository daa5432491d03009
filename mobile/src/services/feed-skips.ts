import { onlineManager } from '@tanstack/react-query';
import { useUnsentSkips } from '../stores/feed.store';
import { showToast } from '../stores/overlay.store';
import { describeError, isApiError } from '../utils/api-error';
import { callApi } from './api';
import { noteRequestGone, noteSkip } from './feed-cache';

let isSending = false;

/** Whether the server has answered for good, one way or the other. */
async function sendWish(id: string, skipped: boolean): Promise<boolean> {
    try {
        await callApi(skipped ? 'skipRequest' : 'restoreRequest', { id });
    } catch (error) {
        if (!isApiError(error) || error.isPassing || error.code === 'signed_out') return false;
        if (!isApiError(error, 'request_unavailable', 'not_found')) {
            showToast({ text: describeError(error), tone: 'danger' });
            return true;
        }
        noteRequestGone(id);
    }
    noteSkip(id, skipped);
    return true;
}

/** One at a time, so that an Undo never overtakes its skip. What fails waits for the next try. */
export async function sendSkips(): Promise<void> {
    const [wish] = Object.entries(useUnsentSkips.getState().wishes);
    if (!wish || isSending || !onlineManager.isOnline()) return;
    const [id, skipped] = wish;
    isSending = true;
    const isSettled = await sendWish(id, skipped);
    isSending = false;
    if (!isSettled) return;
    const { [id]: latest, ...others } = useUnsentSkips.getState().wishes;
    if (latest === skipped) useUnsentSkips.setState({ wishes: others });
    await sendSkips();
}

/** Shows at once, with or without signal. */
export function setSkipped(requestId: string, skipped: boolean): void {
    useUnsentSkips.setState(({ wishes }) => ({ wishes: { ...wishes, [requestId]: skipped } }));
    void sendSkips();
}
