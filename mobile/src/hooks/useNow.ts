import { useEffect, useState } from 'react';
import { serverNow } from '../utils/clock';

/** The server's time, with a new render at each tick so that ages and expiry stay true. */
export function useNow(tickMs = 60_000): number {
    const [, setTicks] = useState(0);
    useEffect(() => {
        const timer = setInterval(() => setTicks((ticks) => ticks + 1), tickMs);
        return () => clearInterval(timer);
    }, [tickMs]);
    return serverNow();
}
