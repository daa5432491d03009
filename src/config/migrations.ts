import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Queries } from './database';
import { paths } from './paths';

async function readMigrations(): Promise<Record<string, Migration>> {
    const files = await readdir(paths.migrations);
    const migration = (file: string): Migration => ({
        up: async (db) => void (await sql.raw(await readFile(join(paths.migrations, file), 'utf8')).execute(db))
    });
    return Object.fromEntries(files.filter((file) => file.endsWith('.sql')).map((file) => [file, migration(file)]));
}

/** Runs in one transaction under a lock, so several servers can start at once. Says whether the database was empty. */
export async function migrate(db: Queries): Promise<{ isNew: boolean }> {
    const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: readMigrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error)
        throw new Error(
            `Migration ${results.find(({ status }) => status === 'Error')?.migrationName ?? 'set-up'} failed`,
            { cause: error }
        );
    return { isNew: results[0]?.migrationName.startsWith('001_') ?? false };
}
