import { io } from 'socket.io-client';
import { fetch, FormData } from 'undici';
import { eventually } from './wait';

/** One caller of the API. Every method gives `{ status, headers, body, bytes }`. */
export function clientOf(server, token = undefined) {
    const send = async (method, path, body = undefined, headers = {}) => {
        const isJson = body !== undefined && !(body instanceof FormData) && !headers['content-type'];
        const reply = await fetch(server.url + path, {
            method,
            dispatcher: server.agent,
            redirect: 'manual',
            body: isJson ? JSON.stringify(body) : body,
            headers: {
                ...(isJson && { 'content-type': 'application/json' }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers
            }
        });
        const bytes = Buffer.from(await reply.arrayBuffer());
        const repliedJson = reply.headers.get('content-type')?.includes('json') && bytes.length > 0;
        return {
            status: reply.status,
            headers: reply.headers,
            bytes,
            body: repliedJson ? JSON.parse(String(bytes)) : String(bytes)
        };
    };
    return {
        token,
        send,
        get: (path, headers) => send('GET', path, undefined, headers),
        post: (path, body, headers) => send('POST', path, body, headers),
        put: (path, body) => send('PUT', path, body),
        patch: (path, body) => send('PATCH', path, body),
        delete: (path) => send('DELETE', path),
        upload: (bytes, type = 'image/jpeg') => {
            const form = new FormData();
            form.set('file', new Blob([bytes], { type }), 'photo.jpg');
            return send('POST', '/media', form);
        },
        connect: () => connectSocket(server, token)
    };
}

async function connectSocket(server, token) {
    const socket = io(server.url, {
        transports: ['websocket'],
        ca: server.ca,
        auth: { token },
        reconnection: false,
        forceNew: true
    });
    server.beforeStop(() => socket.close());
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    const heard = (name) => events.filter((event) => event.name === name).map(({ payload }) => payload ?? {});
    return { socket, heard, waitFor: (name, matches = () => true) => eventually(() => heard(name).find(matches)) };
}

/** The body of a call that must succeed. */
export async function succeeded(call) {
    const { status, body } = await call;
    if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
    return body;
}
