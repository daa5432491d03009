import { DAY } from '@contract/durations';
import type { Offer } from '@contract/records/offer';
import { useDraftStore, type Draft, type DraftPhoto } from '../stores/draft.store';
import { serverNow } from '../utils/clock';
import { discardKeptPhoto, uploadKeptPhoto } from './photo-upload';

// No request stays open this long.
const KEPT_FOR_MS = 15 * DAY;

export function draftFrom(offer: Offer | undefined): Draft {
    return {
        fields: {
            price: String(offer?.price ?? ''),
            condition: offer?.condition ?? 'used_original',
            warrantyDays: String(offer?.warrantyDays ?? ''),
            note: offer?.note ?? ''
        },
        photos: (offer?.photoUrls ?? []).map((url) => ({ id: url, url, isKept: false })),
        savedAt: 0
    };
}

export function draftOf(requestId: string): Draft | undefined {
    return useDraftStore.getState().byRequest[requestId];
}

/** Resolves once it is on disk. Without `start`, a draft that has been sent or thrown away stays gone. */
export async function changeDraft(
    requestId: string,
    change: (draft: Draft) => Partial<Draft>,
    start?: Draft
): Promise<void> {
    const draft = draftOf(requestId) ?? start;
    if (!draft) return;
    const changed = { ...draft, ...change(draft), savedAt: serverNow() };
    await useDraftStore.setState(({ byRequest }) => ({ byRequest: { ...byRequest, [requestId]: changed } }));
}

export function dropDraft(requestId: string): void {
    const { [requestId]: draft, ...byRequest } = useDraftStore.getState().byRequest;
    useDraftStore.setState({ byRequest });
    for (const { id, isKept } of draft?.photos ?? []) if (isKept) discardKeptPhoto(id);
}

export function dropOldDrafts(): void {
    for (const [requestId, draft] of Object.entries(useDraftStore.getState().byRequest))
        if (draft && draft.savedAt < serverNow() - KEPT_FOR_MS) dropDraft(requestId);
}

/** Uploads the photos that have no address yet. It never fails: each photo shows its own failure. */
export async function uploadDraftPhotos(requestId: string, which = draftOf(requestId)?.photos ?? []): Promise<void> {
    const upload = async ({ id }: DraftPhoto): Promise<void> => {
        const url = await uploadKeptPhoto(id);
        await changeDraft(requestId, ({ photos }) => ({
            photos: photos.map((photo) => (photo.id === id ? { ...photo, url } : photo))
        }));
    };
    await Promise.allSettled(which.filter(({ url }) => url === null).map(upload));
}

/** For when the server has cleared uploads that were never attached. */
export function forgetDraftUploads(requestId: string): Promise<void> {
    return changeDraft(requestId, ({ photos }) => ({
        photos: photos.map((photo) => (photo.isKept ? { ...photo, url: null } : photo))
    }));
}
