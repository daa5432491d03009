import { once } from 'node:events';
import sharp from 'sharp';

/** Writes bytes that no HTTP client would, and gives all that came back once the server hangs up. */
export async function exchange(socket, text) {
    let reply = '';
    socket.on('data', (bytes) => (reply += bytes.toString('latin1'))).on('error', () => undefined);
    socket.write(text);
    await once(socket, 'close').catch(() => undefined);
    return reply;
}

export function requestText(line, headers = {}) {
    const lines = Object.entries({ Host: 'localhost', Connection: 'close', ...headers }).map((pair) => pair.join(': '));
    return [`${line} HTTP/1.1`, ...lines, '', ''].join('\r\n');
}

/** Noise does not compress, so `edge` decides the size: 1600 gives about 2 MB. */
export function noisyPhoto(edge = 64) {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
    return sharp({ create: { width: edge, height: edge, channels: 3, background: 'grey', noise } })
        .jpeg({ quality: 92 })
        .toBuffer();
}
