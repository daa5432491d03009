import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// Debian keeps PostgreSQL's and nginx's programs off an ordinary PATH.
const debianPostgres = '/usr/lib/postgresql';
const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...(existsSync(debianPostgres)
        ? readdirSync(debianPostgres).map((version) => join(debianPostgres, version, 'bin'))
        : []),
    '/usr/sbin'
];

export function findProgram(name: string): string | undefined {
    return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

/** A missing program is said, and the tests that need it are skipped. In CI it is a failure. */
export function hasPrograms(...names: string[]): boolean {
    const missing = names.filter((name) => !findProgram(name));
    if (missing.length === 0) return true;
    const reason = `Some tests need ${missing.join(' and ')}, which is not installed.`;
    if (process.env.CI === 'true') throw new Error(reason);
    console.warn(`${reason} Skipping them.`);
    return false;
}
