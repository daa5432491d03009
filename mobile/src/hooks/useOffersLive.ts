import { useEffect } from 'react';
import { readAgain } from '../services/cached-pages';
import { everyOfferKey, noteOffer } from '../services/offer-cache';
import { dropOldDrafts } from '../services/offer-drafts';
import { useSessionStore } from '../stores/session.store';
import { useSocketEvent } from './useSocketEvent';

export function useOffersLive(): void {
    useEffect(dropOldDrafts, []);
    useSocketEvent('connect', () => void readAgain(everyOfferKey));
    useSocketEvent('offer:changed', (offer) => {
        // He also hears of offers on requests that he posted as a customer.
        if (offer.merchantId === useSessionStore.getState().userId) noteOffer(offer);
    });
}
