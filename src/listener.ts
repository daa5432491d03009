import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { assembleApp } from './app';
import { StartupError } from './config/startup-error';
import { loadCertificate } from './config/tls';
import type { Context } from './services/context';
import { acceptSockets } from './sockets/connection.socket';

export interface Listener {
    url: string;
    close: () => Promise<void>;
}

export async function listen(context: Context): Promise<Listener> {
    const { HOST, PORT, DATA_DIR } = context.settings;
    const server = createServer(await loadCertificate(DATA_DIR), assembleApp(context));
    context.live.attach(server);
    acceptSockets(context);
    await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE' ? new StartupError(`Port ${PORT} is in use. Set PORT to another.`) : error;
    });
    return { url: `https://localhost:${(server.address() as AddressInfo).port}`, close: () => context.live.close() };
}
