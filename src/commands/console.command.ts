import type { QueryResult } from 'pg';
import { openDatabase } from '../config/database';
import { joinEmbeddedDatabase } from '../config/embedded-database';
import { createLog } from '../config/log';
import type { Settings } from '../config/settings';
import { StartupError } from '../config/startup-error';

export async function runInConsole(settings: Settings, text: string): Promise<void> {
    if (text.trim() === '')
        throw new StartupError('Give the SQL to run, such as: console "select * from admin.waiting_shops"');
    const database = await openDatabase(settings, createLog(settings), joinEmbeddedDatabase);
    try {
        // Several statements give an array of results.
        const results: QueryResult[] = [await database.pool.query(text)].flat();
        for (const { command, rowCount, rows } of results) {
            if (rows.length > 0) console.table(rows);
            console.log(`${command} ${rowCount ?? ''}`);
        }
    } catch (error) {
        throw new StartupError((error as Error).message);
    } finally {
        await database.close();
    }
}
