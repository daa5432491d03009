import { once } from 'node:events';
import { lstat, rm } from 'node:fs/promises';
import { createServer as createPlainServer, type Server, type ServerOptions } from 'node:http';
import { connect, isIPv6, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { assembleApp, messageClassesFor } from './app';
import { isUnixSocket, listensEverywhere } from './config/addresses';
import type { Settings } from './config/settings';
import { servesLocalProxy } from './config/settings-rules';
import { StartupError } from './config/startup-error';
import type { Credentials } from './config/tls/credentials';
import { createSecureServer } from './config/tls/secure-server';
import type { Context } from './services/context';
import { acceptSockets } from './sockets/connection.socket';

export interface Listener {
    url: string;
    close: () => Promise<void>;
}

// A photo may take minutes on a poor signal, so a call is cut for going silent well before it is cut for its length.
const SILENCE_MS = 20_000;
const patience: ServerOptions = {
    headersTimeout: 10_000,
    requestTimeout: 300_000,
    connectionsCheckingInterval: 1000,
    // Longer than a proxy keeps an idle connection, so that it never reuses one that we are closing.
    keepAliveTimeout: 65_000
};
const DRAIN_MS = 8000;

/** A killed server leaves its socket's file behind. */
async function removeDeadSocket(path: string): Promise<void> {
    if (!(await lstat(path).catch(() => undefined))?.isSocket()) return;
    const probe = connect(path);
    await once(probe, 'connect').then(
        () => probe.destroy(),
        () => rm(path)
    );
}

async function bind(server: Server, { HOST, PORT }: Settings): Promise<void> {
    if (isUnixSocket(HOST)) await removeDeadSocket(HOST);
    // The proxy runs as another user. The socket's folder decides who may reach it.
    server.listen(isUnixSocket(HOST) ? { path: HOST, writableAll: true } : { host: HOST, port: PORT });
    await once(server, 'listening').catch(({ code, message }: NodeJS.ErrnoException) => {
        const portTaken = code === 'EADDRINUSE' && !isUnixSocket(HOST);
        throw new StartupError(
            portTaken ? `Port ${PORT} is in use. Set PORT to another.` : `HOST and PORT: ${message}`
        );
    });
}

function urlOf(server: Server, settings: Settings): string {
    const { HOST } = settings;
    if (isUnixSocket(HOST)) return `unix:${HOST}`;
    const name = HOST === '127.0.0.1' || listensEverywhere(HOST) ? 'localhost' : isIPv6(HOST) ? `[${HOST}]` : HOST;
    return `${servesLocalProxy(settings) ? 'http' : 'https'}://${name}:${(server.address() as AddressInfo).port}`;
}

/** Takes no new connection, lets calls in flight finish, and sends sockets off to reconnect elsewhere. */
async function drain(server: Server, { live }: Context): Promise<void> {
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const closingIdle = setInterval(() => server.closeIdleConnections(), 100);
    await Promise.race([live.close(), sleep(DRAIN_MS, undefined, { ref: false })]);
    clearInterval(closingIdle);
    server.closeAllConnections();
}

/** Without credentials it serves plain HTTP, of which only a local proxy's is answered. */
export async function listen(context: Context, credentials?: Credentials): Promise<Listener> {
    const { settings } = context;
    const app = assembleApp(context);
    const options = { ...patience, ...messageClassesFor(app) };
    const server = credentials ? createSecureServer(context, credentials, options) : createPlainServer(options);
    server.setTimeout(SILENCE_MS).on('request', app);
    acceptSockets(context, server);
    await bind(server, settings);
    return { url: urlOf(server, settings), close: () => drain(server, context) };
}
