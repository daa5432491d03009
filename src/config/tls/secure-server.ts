import type { ServerOptions } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { Chores } from '../chores';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { tlsOptionsFor, type Credentials } from './credentials';
import { loadLocalCertificate } from './local-certificate';
import { loadOperatorCertificate } from './operator-certificate';

const CHECK_EVERY_MS = 3000;

export function loadCredentials({ TLS_CERT, TLS_KEY, PUBLIC_URL, DATA_DIR, HOST }: Settings): Promise<Credentials> {
    return TLS_CERT && TLS_KEY
        ? loadOperatorCertificate(TLS_CERT, TLS_KEY, PUBLIC_URL)
        : loadLocalCertificate(DATA_DIR, HOST);
}

/**
 * A renewed certificate serves new connections, and open ones go on. One that fails its checks is left aside.
 * The files are polled, since renewal tools swap symbolic links, which a file watcher misses.
 */
export function createSecureServer(
    { settings, chores, log }: { settings: Settings; chores: Chores; log: Log },
    first: Credentials,
    options: ServerOptions
): Server {
    let inUse = first;
    let lastProblem = '';
    const server = createServer({ ...options, ...tlsOptionsFor(inUse), handshakeTimeout: options.headersTimeout });
    chores.repeat('certificate', CHECK_EVERY_MS, async () => {
        try {
            const stored = await loadCredentials(settings);
            lastProblem = '';
            if (stored.cert === inUse.cert) return;
            server.setSecureContext(tlsOptionsFor(stored));
            inUse = stored;
            log.info('certificate renewed');
        } catch (error) {
            const problem = (error as Error).message;
            if (problem !== lastProblem) log.error({ problem }, 'keeping the certificate in use');
            lastProblem = problem;
        }
    });
    return server;
}
