import type { IncomingMessage, Server } from 'node:http';
import { rooms, type LiveSocket } from '../gateways/live.gateway';
import { arrivedOverTls, clientAddressOf, comesFromAnotherSite } from '../middleware/connection';
import { callerOf } from '../middleware/session.middleware';
import type { Context } from '../services/context';
import { asRefusal } from '../services/failure';
import { spendAllowance } from '../services/limit/limit.service';
import { Refusal } from '../services/refusal';
import { handleChat } from './chat.socket';
import { followFeed } from './feed.socket';

/** Runs before the upgrade, so that a refused peer never has a socket to send a token on. */
async function screenUpgrade(context: Context, request: IncomingMessage): Promise<void> {
    const { settings } = context;
    if (!arrivedOverTls(settings, request)) throw new Refusal('tls_required');
    if (comesFromAnotherSite(settings, request)) throw new Refusal('forbidden');
    await spendAllowance(context, 'visits', clientAddressOf(settings, request));
}

async function admit(context: Context, socket: LiveSocket): Promise<void> {
    const { auth } = socket.handshake;
    // The app always names a token, so one that has none to give never passes as the website's user.
    const bearer = 'token' in auth ? (typeof auth.token === 'string' ? auth.token : '') : undefined;
    const caller = await callerOf(context, socket.request, bearer);
    if (!caller) throw new Refusal('signed_out');
    await spendAllowance(context, 'reads', caller.userId);
    socket.data = { userId: caller.userId, sessionId: caller.sessionId };
}

export function acceptSockets(context: Context, server: Server): void {
    context.live.attach(server, {
        allowRequest: (request, answer) =>
            void screenUpgrade(context, request).then(
                () => answer(null, true),
                (error: unknown) => answer(asRefusal(error, context.log).code, false)
            )
    });

    context.live.use((socket, next) => {
        // The client reads the refusal's code as the error's message.
        admit(context, socket).then(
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
