import type { Condition } from '@contract/records/offer';
import { createUserStore } from './user-storage';

/** As typed. */
export interface OfferFields {
    price: string;
    condition: Condition;
    warrantyDays: string;
    note: string;
}

/** One kept on the phone has no `url` until it is uploaded. The others belong to an earlier offer. */
export type DraftPhoto = { id: string; isKept: true; url: string | null } | { id: string; isKept: false; url: string };

export interface Draft {
    fields: OfferFields;
    photos: DraftPhoto[];
    /** A send that got no answer. Sending the same terms again repeats its `clientId`. */
    unanswered?: { clientId: string; terms: string };
    /** The price that he has already been asked about. */
    queriedPrice?: number;
    savedAt: number;
}

export const useDraftStore = createUserStore<{ byRequest: Record<string, Draft | undefined> }>('drafts', {
    byRequest: {}
});
