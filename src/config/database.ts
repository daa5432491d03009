import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { EmbeddedDatabase } from './embedded-database';
import type { Log } from './log';
import type { Settings } from './settings';
import { StartupError } from './startup-error';
import { nameOfStatement } from './statement';
import type { Tables } from './tables';

/** The database or an open transaction. Pass a transaction down: the embedded database has one connection. */
export type Queries = Kysely<Tables>;

export interface Database {
    db: Queries;
    pool: pg.Pool;
    close: () => Promise<void>;
}

/** Kysely never names a statement, and naming one cuts PostgreSQL's time to about a third. */
function namingStatements(pool: pg.Pool): PostgresPool {
    // Kysely keeps its state for a connection under the client object, so each connection has just one.
    const namingClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
    const namingClientFor = (client: pg.PoolClient): PostgresPoolClient => {
        const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
            client.query({ text, values, name: nameOfStatement(text) });
        return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    };
    return {
        end: () => pool.end(),
        connect: async () => {
            const client = await pool.connect();
            const naming = namingClients.get(client) ?? namingClientFor(client);
            namingClients.set(client, naming);
            return naming;
        }
    };
}

export async function openDatabase(
    settings: Settings,
    log: Log,
    openEmbedded: (dataDir: string) => Promise<EmbeddedDatabase>
): Promise<Database> {
    const embedded = settings.DATABASE_URL ? undefined : await openEmbedded(settings.DATA_DIR);
    const pool = new pg.Pool(
        embedded?.connection ?? {
            connectionString: settings.DATABASE_URL,
            max: 10,
            connectionTimeoutMillis: 5000,
            // As tables grow, estimates pass the point where PostgreSQL compiles a query, which takes 50 times as long as running it.
            onConnect: (client) => client.query('set jit = off')
        }
    );
    pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'));
    // A connection that breaks while in use fails its query; without a listener it would also end the process.
    pool.on('connect', (client) => client.on('error', () => undefined));
    if (!embedded)
        await pool.query('select 1').catch(({ message, code }: NodeJS.ErrnoException) => {
            throw new StartupError(`DATABASE_URL: cannot connect (${message || code})`);
        });
    const db = new Kysely<Tables>({
        dialect: new PostgresDialect({ pool: embedded ? pool : namingStatements(pool) }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })]
    });
    return {
        db,
        pool,
        close: async () => {
            await pool.end();
            await embedded?.stop();
        }
    };
}
