import type { UploadedPhoto } from '@contract/media';
import { useUploadStore, type Upload } from '../stores/upload.store';
import { describeError } from '../utils/api-error';
import { send } from './http';
import { dropKeptPhoto, keptPhotoPart } from './kept-photos';

// Enough for 400 KB at 25 kbit/s.
const TIMEOUT_MS = 150_000;

const running = new Map<string, { url: Promise<string>; stopping: AbortController }>();

async function upload(id: string, signal: AbortSignal): Promise<string> {
    const report = (state: Upload | undefined): void => useUploadStore.setState({ [id]: state });
    report({ progress: 0 });
    try {
        const data = new FormData();
        data.append('file', await keptPhotoPart(id));
        const { url } = await send<UploadedPhoto>('/media', {
            method: 'post',
            data,
            signal,
            timeout: TIMEOUT_MS,
            onUploadProgress: ({ progress = 0 }) => running.has(id) && report({ progress })
        });
        report(undefined);
        return url;
    } catch (error) {
        report({ failure: describeError(error) });
        throw error;
    } finally {
        running.delete(id);
    }
}

/** Gives the photo's address on the server. It outlives its screen, and asking again joins the one under way. */
export function uploadKeptPhoto(id: string): Promise<string> {
    const stopping = new AbortController();
    const job = running.get(id) ?? { url: upload(id, stopping.signal), stopping };
    running.set(id, job);
    return job.url;
}

export function discardKeptPhoto(id: string): void {
    running.get(id)?.stopping.abort();
    void dropKeptPhoto(id);
}
