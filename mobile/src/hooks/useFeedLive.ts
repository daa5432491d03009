import { useEffect, useRef } from 'react';
import { forgetFeeds, noteMyOffer, noteRequestGone, noteRequestOpened } from '../services/feed-cache';
import { sendSkips } from '../services/feed-skips';
import { useShop } from './useAccount';
import { useSocketEvent } from './useSocketEvent';

export function useFeedLive(): void {
    useSocketEvent('request:new', noteRequestOpened);
    useSocketEvent('request:gone', ({ id }) => noteRequestGone(id));
    useSocketEvent('offer:changed', noteMyOffer);
    useSocketEvent('connect', () => void sendSkips());

    const shop = useShop();
    const reach = shop && JSON.stringify([shop.status, shop.brandIds, shop.halves]);
    const cachedReach = useRef(reach);
    useEffect(() => {
        if (reach && reach !== cachedReach.current) forgetFeeds();
        cachedReach.current = reach;
    }, [reach]);
}
