import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { clientOf, succeeded } from './client';
import { newPhone } from './market';
import { runCommand, startServer, temporaryFolder } from './server';

/** A server whose TLS ends at a proxy with `certificate`. Its test clients trust what lies at `tls/ca.pem`. */
export async function startBehindProxy(certificate, settings) {
    const DATA_DIR = temporaryFolder();
    mkdirSync(join(DATA_DIR, 'tls'));
    copyFileSync(certificate.TLS_CERT, join(DATA_DIR, 'tls', 'ca.pem'));
    const server = await startServer({ DATA_DIR, ...settings });
    return { ...server, stop: () => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })) };
}

/** Signs in where codes go to the SMS relay and not to the terminal. */
export async function signInByRelay(server, relay, identifier = newPhone()) {
    const visitor = clientOf(server);
    await succeeded(visitor.post('/auth/otp/request', { identifier }));
    const { code } = relay.texts().findLast(({ to }) => to === identifier);
    const { accessToken, refreshToken, user } = await succeeded(visitor.post('/auth/otp/verify', { identifier, code }));
    return { ...clientOf(server, accessToken), id: user.id, identifier, code, refreshToken };
}

/** What the command prints as it refuses to start. */
export async function refusalToStart(settings) {
    const DATA_DIR = temporaryFolder();
    const { child, exited, output } = runCommand({ DATA_DIR, PORT: '0', SAMPLE_DATA: 'false', ...settings });
    child.stdout.on('data', () => output().includes('Website:') && child.kill());
    const status = await exited;
    rmSync(DATA_DIR, { recursive: true });
    if (status !== 1) throw new Error(`It did not refuse:\n${output()}`);
    return output();
}
