import { useEffect, useEffectEvent } from 'react';
import type { ServerEvents } from '@contract/socket';
import { socket } from '../services/socket';

/** `connect` fires on every reconnect too: the moment to catch up on what was missed. */
type Events = ServerEvents & { connect: () => void };

interface Emitter {
    on: (name: string, listener: (payload: never) => void) => unknown;
    off: (name: string, listener: (payload: never) => void) => unknown;
}

export function useSocketEvent<Name extends keyof Events>(name: Name, handle: Events[Name]): void {
    const onEvent = useEffectEvent<(payload: never) => void>(handle);
    useEffect(() => {
        const listener = (payload: never): void => onEvent(payload);
        const emitter = socket as Emitter;
        emitter.on(name, listener);
        return () => void emitter.off(name, listener);
    }, [name]);
}
