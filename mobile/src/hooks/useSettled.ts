import { useEffect, useState } from 'react';

/** The value once it has stopped changing, so that typing does not send a call for each letter. */
export function useSettled<Value>(value: Value, pauseMs = 250): Value {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), pauseMs);
        return () => clearTimeout(timer);
    }, [value, pauseMs]);
    return settled;
}
