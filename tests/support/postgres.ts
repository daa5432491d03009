import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { findProgram } from './programs';
import { freePort } from './wait';

export interface Postgres {
    url: string;
    folder: string;
    start: () => void;
    stop: (mode?: 'fast' | 'immediate') => void;
    remove: () => void;
}

// PostgreSQL refuses to run as root.
const NOBODY = 65534;
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

/** A PostgreSQL server of its own, in a temporary folder, on loopback. */
export async function startPostgres(settings: Record<string, string> = { fsync: 'off' }): Promise<Postgres> {
    const folder = mkdtempSync(join(tmpdir(), 'spare-parts-postgres-'));
    if (owner) chownSync(folder, NOBODY, NOBODY);
    const run = (program: string, ...words: string[]): void =>
        void execFileSync(findProgram(program) ?? program, ['-D', join(folder, 'data'), ...words], {
            ...owner,
            cwd: folder,
            stdio: 'pipe'
        });
    const port = await freePort();
    const options = Object.entries({
        port,
        listen_addresses: '127.0.0.1',
        unix_socket_directories: folder,
        max_connections: 200,
        ...settings
    })
        .map(([name, value]) => `-c ${name}=${value}`)
        .join(' ');
    const start = (): void => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
    const stop = (mode = 'fast'): void => run('pg_ctl', 'stop', '-w', '-m', mode);
    run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
    start();
    const remove = (): void => {
        stop('immediate');
        rmSync(folder, { recursive: true });
    };
    return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, folder, start, stop, remove };
}

export async function createDatabase(serverUrl: string): Promise<string> {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(`create database ${name}`);
    await client.end();
    return serverUrl.replace(/postgres$/, name);
}
