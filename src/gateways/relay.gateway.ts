import { Webhook } from 'standardwebhooks';
import { request } from 'undici';
import type { Settings } from '../config/settings';

const TIMEOUT_MS = 10_000;

/**
 * Posts JSON signed as a Standard Webhook, and throws unless the relay answers 2xx. A redirect is a failure,
 * since it could lead off TLS. Keep `id` the same on a retry, so that the relay can drop a repeat.
 */
export async function postToRelay(settings: Settings, url: string, id: string, payload: object): Promise<void> {
    const body = JSON.stringify(payload);
    const now = new Date();
    const reply = await request(url, {
        method: 'POST',
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
        headers: {
            'content-type': 'application/json',
            'webhook-id': id,
            'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
            'webhook-signature': new Webhook(settings.RELAY_SECRET ?? '').sign(id, now, body)
        }
    });
    await reply.body.dump();
    if (reply.statusCode >= 300) throw new Error(`The relay answered ${reply.statusCode}`);
}
