import type { QueryResult } from 'pg';
import { openDatabase } from '../config/database';
import { joinEmbeddedDatabase } from '../config/embedded-database';
import { createLog } from '../config/log';
import type { Settings } from '../config/settings';
import { StartupError } from '../config/startup-error';

const EMPTY_DATABASE = 'This database is empty. Start the server once, or check DATA_DIR and DATABASE_URL.';

export async function runInConsole(settings: Settings, text: string): Promise<void> {
    if (text.trim() === '')
        throw new StartupError('Give the SQL to run, such as: console "select * from admin.waiting_shops"');
    const database = await openDatabase(settings, createLog(settings), joinEmbeddedDatabase);
    try {
        const { rowCount: hasSchema } = await database.pool.query(`select from pg_namespace where nspname = 'admin'`);
        if (!hasSchema) throw new Error(EMPTY_DATABASE);
        // Several statements give an array of results.
        const results: QueryResult[] = [await database.pool.query(text)].flat();
        for (const { command, rowCount, rows } of results) {
            if (rows.length > 0) console.table(rows);
            console.log(`${command} ${rowCount ?? ''}`);
        }
    } catch (error) {
        // A refused connection to a name with several addresses has a code and no message.
        const { message, code } = error as NodeJS.ErrnoException;
        throw new StartupError(message || `Cannot reach the database: ${code}`);
    } finally {
        await database.close();
    }
}
