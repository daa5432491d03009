import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PartSummary } from '@contract/records/common';
import type { Offer } from '@contract/records/offer';
import { useDraftStore } from '../stores/draft.store';
import { isApiError } from '../utils/api-error';
import { isOpen } from '../utils/feed-pages';
import { useNow } from './useNow';
import { useOffer } from './useOffers';
import { useKnownCard, useRequest } from './useRequest';

export interface OfferSubject {
    /** Undefined until the form has enough to open. */
    part: PartSummary | undefined;
    /** The customer's photo, if the feed had one. */
    thumbnailUrl: string | undefined;
    /** The offer that he holds, or the ended one that he is pricing again. */
    offer: Offer | undefined;
    /** Why no price can be sent any more. */
    obstacle: 'taken' | 'agreed' | undefined;
    awaited: UseQueryResult;
}

/** What the offer form is about. It opens from the feed's card alone, without waiting for the network. */
export function useOfferSubject(requestId: string, offerId: string | undefined): OfferSubject {
    const now = useNow();
    const card = useKnownCard(requestId);
    const request = useRequest(requestId);
    const known = request.data ?? card;
    const heldId = known?.myOffer?.id ?? offerId;
    const held = useOffer(heldId, request.data?.myOffer);
    const offer = held.data;
    const isUnanswered = useDraftStore(({ byRequest }) => Boolean(byRequest[requestId]?.unanswered));

    // Once open it stays open, whatever is fetched or forgotten while he types.
    const [part, setPart] = useState<PartSummary>();
    const knownPart = heldId ? offer?.part : known;
    if (!part && knownPart) setPart(knownPart);

    const isAgreed = offer?.status === 'accepted' || offer?.status === 'sold';
    const hasEnded = isApiError(request.error, 'request_unavailable', 'not_found') || (known && !isOpen(known, now));
    // A send without an answer may be what took the request, and only sending it again can tell.
    const isTaken = hasEnded && offer?.status !== 'sent' && !isUnanswered;
    const obstacle = isAgreed ? 'agreed' : isTaken ? 'taken' : undefined;
    return { part, thumbnailUrl: card?.thumbnailUrl ?? undefined, offer, obstacle, awaited: heldId ? held : request };
}
