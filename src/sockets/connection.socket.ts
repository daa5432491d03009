import { rooms } from '../gateways/live.gateway';
import type { Context } from '../services/context';
import { asRefusal } from '../services/failure';
import { Refusal } from '../services/refusal';
import { callerOfToken } from '../services/session/session-read.service';
import { handleChat } from './chat.socket';
import { followFeed } from './feed.socket';

export function acceptSockets(context: Context): void {
    context.live.use((socket, next) => {
        const admit = async (): Promise<void> => {
            const caller = await callerOfToken(context, String(socket.handshake.auth.token));
            if (!caller) throw new Refusal('signed_out');
            socket.data = { userId: caller.userId, sessionId: caller.sessionId };
        };
        // The client reads the refusal's code as the error's message.
        admit().then(
            () => next(),
            (error: unknown) => next(asRefusal(error, context.log))
        );
    });

    context.live.on('connection', (socket) => {
        void socket.join([rooms.user(socket.data.userId), rooms.session(socket.data.sessionId)]);
        followFeed(context, socket);
        handleChat(context, socket);
    });
}
