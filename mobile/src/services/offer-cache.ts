import type { Offer, OfferStatus } from '@contract/records/offer';
import { changeListed, readAgain } from './cached-pages';
import { conversationKey, refreshChats } from './chat-cache';
import { noteMyOffer } from './feed-cache';
import { queryClient } from './query-cache';

export const everyOfferKey = ['offers'];
export const offerListsKey = ['offers', 'list'];
export const offerCountsKey = ['offers', 'counts'];
export const offerListKey = (status: OfferStatus | undefined): string[] => [...offerListsKey, status ?? 'all'];
export const offerKey = (offerId: string | undefined): unknown[] => ['offers', 'one', offerId];

/** For a reply or an event. Every screen shows it at once; which list it now belongs to is read again. */
export function noteOffer(offer: Offer): void {
    const known = queryClient.getQueryData<Offer>(offerKey(offer.id));
    // A slow reply can come after the event of a later move.
    if (known && known.updatedAt > offer.updatedAt) return;
    void queryClient.cancelQueries({ queryKey: offerKey(offer.id) });
    queryClient.setQueryData(offerKey(offer.id), offer);
    changeListed<Offer>(offerListsKey, (items) => items.map((item) => (item.id === offer.id ? offer : item)));
    noteMyOffer(offer);
    refreshChats();
    for (const key of [offerListsKey, offerCountsKey, conversationKey(offer.conversationId)]) void readAgain(key);
}
