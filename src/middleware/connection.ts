import type { IncomingMessage } from 'node:http';
import type { TLSSocket } from 'node:tls';
import { ipKeyGenerator } from 'express-rate-limit';
import proxyAddr from 'proxy-addr';
import type { Settings } from '../config/settings';

/** What a visitor's limits count by: his address, or for IPv6 his network. Only a trusted proxy may name another. */
export function clientAddressOf({ TRUSTED_PROXIES }: Settings, request: IncomingMessage): string {
    const address = TRUSTED_PROXIES ? proxyAddr(request, TRUSTED_PROXIES) : request.socket.remoteAddress;
    return ipKeyGenerator(address ?? 'unknown');
}

/** Whether the call was encrypted all the way from its sender. Only a trusted proxy is believed about the first leg. */
export function arrivedOverTls({ TRUSTED_PROXIES }: Settings, { socket, headers }: IncomingMessage): boolean {
    const scheme = headers['x-forwarded-proto'];
    if (scheme !== undefined && TRUSTED_PROXIES?.(socket.remoteAddress))
        return /^https(?:, ?https)*$/.test(String(scheme));
    return (socket as Partial<TLSSocket>).encrypted === true;
}

/**
 * Whether a page of another site made the browser send this. Browsers always say where a form or socket came from,
 * so a call that says nothing is no browser's. React Native names the server itself, sometimes with `:443`.
 */
export function comesFromAnotherSite({ PUBLIC_URL }: Settings, { headers }: IncomingMessage): boolean {
    const origin = headers.origin?.replace(/:443$/, '');
    if (origin === undefined) return headers['sec-fetch-site']?.endsWith('-site') ?? false;
    return origin !== PUBLIC_URL && origin !== `https://${headers.host?.replace(/:443$/, '')}`;
}
