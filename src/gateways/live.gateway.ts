import { Server, type Socket } from 'socket.io';
import { limits } from '@contract/limits';
import type { ClientEvents, ServerEvents } from '@contract/socket';
import { adapterOver } from './redis-adapter.gateway';
import type { Redis } from './redis.gateway';

interface SocketIdentity {
    userId: string;
    sessionId: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, Record<never, never>, SocketIdentity>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, Record<never, never>, SocketIdentity>;

export const rooms = {
    user: (userId: string): string => `user:${userId}`,
    session: (sessionId: string): string => `session:${sessionId}`,
    brand: (brandId: string): string => `brand:${brandId}`
};

/** Services emit through this after their transaction commits. */
export function createLiveServer(redis?: Redis): LiveServer {
    return new Server({
        transports: ['websocket'],
        maxHttpBufferSize: limits.jsonBytes,
        connectTimeout: 10_000,
        serveClient: false,
        ...(redis && { adapter: adapterOver(redis) })
    });
}
