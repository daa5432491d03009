import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFeedSeen } from '../stores/feed.store';

// Taking a photo or answering a call does not end a visit.
const BREAK_MS = 10 * 60_000;

/** Notes the newest request on show, and gives the newest that he had seen before this visit. */
export function useLastVisit(newestShown: string | undefined): string | null {
    const [seenBefore, setSeenBefore] = useState(useFeedSeen.getState().upTo);
    const isOnScreen = useIsFocused();
    useEffect(() => {
        if (isOnScreen && newestShown && newestShown > (useFeedSeen.getState().upTo ?? ''))
            useFeedSeen.setState({ upTo: newestShown });
    }, [isOnScreen, newestShown]);
    useEffect(() => {
        let leftAt = Infinity;
        return focusManager.subscribe((isFocused) => {
            if (isFocused && Date.now() - leftAt > BREAK_MS) setSeenBefore(useFeedSeen.getState().upTo);
            leftAt = isFocused ? Infinity : Date.now();
        });
    }, []);
    return seenBefore;
}
