import { execFileSync } from 'node:child_process';
import { startPostgres } from './postgres';
import { findProgram } from './programs';

/** Tests run the built server as its own process, on one PostgreSQL if the machine has it, else on the embedded one. */
export default async function setUp() {
    execFileSync('npx', ['tsx', 'scripts/build.ts', '--server-only'], { stdio: 'inherit' });
    if (!findProgram('initdb') || process.env.TEST_EMBEDDED) return;
    const postgres = await startPostgres();
    process.env.TEST_POSTGRES_URL = postgres.url;
    process.on('exit', postgres.remove);
}
