import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import pg from 'pg';
import { Agent } from 'undici';
import { createDatabase } from './postgres';
import { eventually } from './wait';

export const cliPath = join(__dirname, '..', '..', 'dist', 'cli.mjs');

/** For a server's NODE_OPTIONS. */
export const BY_DAY = `--import ${pathToFileURL(join(__dirname, 'noon-in-cairo.mjs'))}`;

export function temporaryFolder() {
    return mkdtempSync(join(tmpdir(), 'spare-parts-test-'));
}

/** Runs the command with only the given settings. */
export function runCommand(settings, words = [], command = cliPath) {
    const child = spawn(process.execPath, [command, ...words], { env: { PATH: process.env.PATH, ...settings } });
    let printed = '';
    for (const stream of [child.stdout, child.stderr])
        stream.setEncoding('utf8').on('data', (text) => (printed += text));
    return { child, output: () => printed, exited: once(child, 'close').then(([code]) => code) };
}

/** The real server with an empty market. Pass `DATABASE_URL: ''` for the embedded database. */
export async function startServer(overrides = {}, command = cliPath) {
    const shared = process.env.TEST_POSTGRES_URL;
    const settings = {
        PORT: '0',
        SAMPLE_DATA: 'false',
        RATE_LIMIT_FACTOR: '1000',
        DATA_DIR: overrides.DATA_DIR ?? temporaryFolder(),
        DATABASE_URL: overrides.DATABASE_URL ?? (shared ? await createDatabase(shared) : ''),
        ...overrides
    };
    const { child, output, exited } = runCommand(settings, [], command);
    const address = () => /Website: +(\S+)/.exec(output())?.[1];
    await eventually(() => address() ?? child.exitCode, 60_000);
    const url = address();
    if (!url) throw new Error(`The server did not start:\n${output()}`);

    const ca = readFileSync(settings.TLS_CERT ?? join(settings.DATA_DIR, 'tls', 'ca.pem'), 'utf8');
    const agent = new Agent({ connect: { ca } });
    const pool = new pg.Pool(
        settings.DATABASE_URL
            ? { connectionString: settings.DATABASE_URL, max: 2 }
            : { host: readFileSync(join(settings.DATA_DIR, 'database.socket'), 'utf8'), user: 'postgres', max: 1 }
    ).on('error', () => undefined);
    const cleanups = [];

    return {
        url,
        ca,
        agent,
        settings,
        child,
        output,
        /** What an administrator would run in the console. */
        sql: async (text, values = []) => (await pool.query(text, values)).rows,
        beforeStop: (cleanup) => cleanups.push(cleanup),
        stop: async (signal = 'SIGTERM') => {
            for (const cleanup of cleanups) await cleanup();
            await Promise.all([pool.end(), agent.destroy()]);
            child.kill(signal);
            await exited;
            if (!overrides.DATA_DIR) rmSync(settings.DATA_DIR, { recursive: true });
        }
    };
}
