import type { ErrorBody } from '@contract/errors';
import { messageInput, readInput } from '@contract/socket';
import type { LiveSocket } from '../gateways/live.gateway';
import { markRead, sendMessage } from '../services/chat/chat-write.service';
import type { Context } from '../services/context';
import { asRefusal } from '../services/failure';
import { parseOrRefuse, Refusal } from '../services/refusal';
import type { Caller } from '../services/session/caller';

/** A client that sends a whole outbox at once is served this far ahead, and told to retry the rest. */
const MOST_WAITING = 1000;

export function handleChat(context: Context, socket: LiveSocket): void {
    let lastTurn = Promise.resolve();
    let waiting = 0;

    async function attempt<Reply>(act: (caller: Caller) => Promise<Reply>): Promise<Reply | ErrorBody> {
        let caller: Caller | null = null;
        try {
            // Read anew for each event, so that a suspension or sign-out holds on an open socket.
            caller = await context.callers.load(socket.data.sessionId);
            if (!caller) throw new Refusal('signed_out');
            return await act(caller);
        } catch (error) {
            return asRefusal(error, context.log).bodyIn(caller?.language ?? 'ar');
        }
    }

    /** One socket's events are served one at a time, so its messages are stored in the order sent. */
    function inTurn<Reply>(act: (caller: Caller) => Promise<Reply>, acknowledge: unknown): void {
        const answer = typeof acknowledge === 'function' ? (acknowledge as (reply: Reply | ErrorBody) => void) : null;
        if (waiting >= MOST_WAITING) return answer?.(new Refusal('rate_limited').bodyIn('ar'));
        waiting += 1;
        lastTurn = lastTurn.then(async () => {
            const reply = await attempt(act);
            waiting -= 1;
            answer?.(reply);
        });
    }

    socket.on('message:send', (input, acknowledge) =>
        inTurn((caller) => sendMessage(context, caller, parseOrRefuse(messageInput, input)), acknowledge)
    );
    socket.on('message:read', (input, acknowledge) =>
        inTurn(async (caller) => {
            await markRead(context, caller, parseOrRefuse(readInput, input).conversationId);
            return { ok: true };
        }, acknowledge)
    );
}
