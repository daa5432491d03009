import type { LiveSocket } from '../gateways/live.gateway';
import type { Context } from '../services/context';
import { joinBrandRooms } from '../services/feed/feed-room.service';

export function followFeed(context: Context, socket: LiveSocket): void {
    joinBrandRooms(context, socket).catch((err: unknown) => {
        context.log.warn({ err }, 'socket not placed in its rooms');
        // Closing the transport makes the client reconnect. Left open, it would hear of no request.
        socket.conn.close();
    });
}
