import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from './log';

export interface Chores {
    /** Runs now, and again each time the pause after a run has passed. A failure is logged and tried again. */
    repeat: (name: string, pauseMs: number, chore: () => Promise<unknown>) => void;
    stop: () => Promise<void>;
}

export function createChores(log: Log): Chores {
    const stopping = new AbortController();
    // Each resting chore listens for the stop, and there are more than Node's ten before it warns of a leak.
    setMaxListeners(0, stopping.signal);
    const loops: Promise<void>[] = [];
    const loop = async (name: string, pauseMs: number, chore: () => Promise<unknown>): Promise<void> => {
        while (!stopping.signal.aborted) {
            await chore().catch((err: unknown) => log.warn({ err, chore: name }, 'chore failed'));
            await sleep(pauseMs, undefined, { signal: stopping.signal }).catch(() => undefined);
        }
    };
    return {
        repeat: (...chore) => void loops.push(loop(...chore)),
        stop: async () => {
            stopping.abort();
            await Promise.all(loops);
        }
    };
}
