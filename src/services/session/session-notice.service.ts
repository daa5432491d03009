import { rooms } from '../../gateways/live.gateway';
import type { Context } from '../context';

export function closeSessionSockets({ live }: Context, sessionId: string): Promise<void> {
    live.in(rooms.session(sessionId)).disconnectSockets(true);
    return Promise.resolve();
}

/** A notice can be lost in a crash or while Redis is away, so each server also checks the sockets that it holds. */
export async function closeSignedOutSockets({ live, callers }: Context): Promise<void> {
    const sockets = [...live.sockets.sockets.values()];
    const holders = await Promise.all(sockets.map(({ data }) => callers.load(data.sessionId)));
    for (const [place, socket] of sockets.entries()) if (!holders[place]) socket.disconnect(true);
}
