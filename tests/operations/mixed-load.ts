import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf, succeeded } from '../support/client';
import { newMerchant, postRequest, signIn } from '../support/market';
import { eventually } from '../support/wait';

const PAUSE_MS = 40;

async function sendMessage(server, user, message) {
    // A socket that is closed along with its server while still connecting never says so.
    const { socket } = await Promise.race([clientOf(server, user.token).connect(), sleep(3000, {}, { ref: false })]);
    if (!socket) throw new Error('No connection');
    try {
        const reply = await socket.timeout(3000).emitWithAck('message:send', message);
        return { status: reply.error ? reply.error.code : 200, body: reply };
    } finally {
        socket.close();
    }
}

/**
 * Two customers and a merchant who post, price and chat without end, each repeating a call with the same clientId
 * until it is acknowledged, as the app does. `currentServer` says where the next call goes.
 */
export async function startMixedLoad(currentServer) {
    const merchant = await newMerchant(currentServer());
    const customers = [await signIn(currentServer()), await signIn(currentServer())];
    for (const user of [merchant, ...customers]) await succeeded(user.put('/me/push-token', { token: user.id }));
    const acknowledged = { offers: [], messages: [] };
    const wrongAnswers = [];
    let running = true;

    const insist = (call) =>
        eventually(async () => {
            const { status, body } = await call(currentServer());
            if (status < 300) return body;
            if (status !== 503 && status !== 'unavailable') wrongAnswers.push([status, body]);
            return false;
        }, 60_000);

    const trade = async (customer) => {
        while (running) {
            const clientId = randomUUID();
            const request = await eventually(
                () => postRequest(clientOf(currentServer(), customer.token), { clientId }),
                60_000
            );
            const terms = { requestId: request.id, price: 1250, condition: 'new', clientId };
            const offer = await insist((server) => clientOf(server, merchant.token).post('/offers', terms));
            acknowledged.offers.push(offer.id);
            const message = { conversationId: offer.conversationId, clientId, kind: 'text', body: clientId };
            acknowledged.messages.push((await insist((server) => sendMessage(server, customer, message))).id);
            await sleep(PAUSE_MS);
        }
    };
    const trading = Promise.all(customers.map(trade));
    // A failure is reported by `stop`.
    trading.catch(() => undefined);

    return {
        merchant,
        acknowledged,
        wrongAnswers,
        /** Returns once more deals have gone through. */
        progresses: () => {
            const before = acknowledged.messages.length;
            return eventually(() => acknowledged.messages.length >= before + 2, 60_000);
        },
        stop: () => {
            running = false;
            return trading;
        }
    };
}
