import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { eventually } from './wait';

/**
 * An operator's relay on loopback. Pass `settings` (or one of `smsSettings` and `pushSettings`) to `startServer`.
 * `posts` holds every well-signed post as `{ path, id, body, status }`; a badly signed one gets a 401.
 */
export async function startRelay() {
    const secret = `whsec_${randomBytes(24).toString('base64')}`;
    const posts = [];
    let statusFor = () => 200;
    const server = createServer(async (request, response) => {
        let post;
        try {
            const body = new Webhook(secret).verify(await text(request), request.headers);
            post = { path: request.url, id: request.headers['webhook-id'], body };
        } catch {
            return response.writeHead(401).end();
        }
        posts.push(post);
        post.status = await statusFor(post);
        response.writeHead(post.status).end();
    });
    const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
    await listen(0);
    const { port } = server.address();
    const url = `http://127.0.0.1:${port}`;
    const smsSettings = { SMS_RELAY_URL: `${url}/sms`, RELAY_SECRET: secret };
    const pushSettings = { PUSH_RELAY_URL: `${url}/push`, RELAY_SECRET: secret };
    const accepted = (path) => posts.filter((post) => post.path === path && post.status === 200);

    return {
        url,
        secret,
        posts,
        smsSettings,
        pushSettings,
        settings: { ...smsSettings, ...pushSettings },
        /** The bodies that it took: `{ to, code, text }` and `{ token, title, body, data }`. */
        texts: () => accepted('/sms').map(({ body }) => body),
        pushes: () => accepted('/push').map(({ body }) => body),
        waitForPush: (matches) => eventually(() => accepted('/push').find(({ body }) => matches(body))?.body),
        /** Chooses each post's status. A promise that never settles makes the relay hang. */
        answerWith: (chooseStatus) => (statusFor = chooseStatus),
        stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
        /** Listens again after `stop`, on the same port. */
        restart: () => listen(port)
    };
}
