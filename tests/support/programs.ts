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
