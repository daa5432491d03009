import { CompiledQuery } from 'kysely';
import type { Queries } from './database';

const names = new Map<string, string>();

/**
 * SQL that is written once and run often. PostgreSQL plans it once for each connection, so define it at
 * module level, and use Kysely's `sql` tag for a query whose best plan depends on its values.
 */
export function statement<Values extends unknown[], Row>(
    text: string
): (db: Queries, ...values: Values) => Promise<Row[]> {
    if (!names.has(text)) names.set(text, `statement_${names.size}`);
    return async (db, ...values) => (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

export function nameOfStatement(text: string): string | undefined {
    return names.get(text);
}
