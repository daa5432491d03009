import type * as z from 'zod';
import type { offerTermsInput } from '@contract/endpoints/offer';
import type { Offer } from '@contract/records/offer';
import { isApiError } from '../utils/api-error';
import { newId } from '../utils/new-id';
import { callApi } from './api';
import { noteRequestGone } from './feed-cache';
import { readAgain } from './cached-pages';
import { everyOfferKey, noteOffer } from './offer-cache';
import { changeDraft, draftOf, forgetDraftUploads, uploadDraftPhotos } from './offer-drafts';

export type Terms = z.output<typeof offerTermsInput>;

interface Sending {
    requestId: string;
    /** The sent offer that he is editing, if any. */
    offerId: string | undefined;
    terms: Terms;
    /** Asked once the uploads have settled, which on a weak signal can be minutes after his tap. */
    mayGo: (failedPhotos: number) => Promise<boolean>;
}

async function submit({ requestId, offerId }: Sending, terms: Terms): Promise<Offer> {
    // Saving the same terms twice changes nothing, so an edit needs no clientId.
    if (offerId) return callApi('changeOffer', { id: offerId, input: terms });
    const spelt = JSON.stringify(terms);
    const earlier = draftOf(requestId)?.unanswered;
    const unanswered = earlier?.terms === spelt ? earlier : { clientId: newId(), terms: spelt };
    const noteAnswered = (): Promise<void> => changeDraft(requestId, () => ({ unanswered: undefined }));
    await changeDraft(requestId, () => ({ unanswered }));
    try {
        const offer = await callApi('priceRequest', { input: { ...terms, requestId, clientId: unanswered.clientId } });
        await noteAnswered();
        return offer;
    } catch (error) {
        if (isApiError(error) && !error.isPassing) await noteAnswered();
        throw error;
    }
}

async function submitWithPhotos(sending: Sending): Promise<Offer | null> {
    await uploadDraftPhotos(sending.requestId);
    const photos = draftOf(sending.requestId)?.photos;
    if (!photos) return null;
    const photoUrls = photos.flatMap(({ url }) => url ?? []);
    if (!(await sending.mayGo(photos.length - photoUrls.length))) return null;
    return submit(sending, { ...sending.terms, photoUrls });
}

/** Sends the request's draft. Null if he chose to go back to it. */
export async function sendDraft(sending: Sending): Promise<Offer | null> {
    try {
        const offer = await submitWithPhotos(sending).catch(async (error: unknown) => {
            if (!isApiError(error) || !error.fields.photoUrls) throw error;
            await forgetDraftUploads(sending.requestId);
            return submitWithPhotos(sending);
        });
        if (offer) noteOffer(offer);
        return offer;
    } catch (error) {
        if (isApiError(error, 'request_unavailable', 'not_found')) noteRequestGone(sending.requestId);
        if (isApiError(error, 'request_unavailable', 'offer_state')) void readAgain(everyOfferKey);
        throw error;
    }
}
