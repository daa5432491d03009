#!/usr/bin/env node
import { runInConsole } from './commands/console.command';
import { serve } from './commands/serve.command';
import { readSettings } from './config/settings';
import { StartupError } from './config/startup-error';

const USAGE = `Usage:
  spare-parts-marketplace                 Run the server
  spare-parts-marketplace console "SQL"   Run SQL on its database`;

async function run([command, ...rest]: string[]): Promise<void> {
    if (command === undefined) return serve(readSettings(process.env));
    if (command === 'console') return runInConsole(readSettings(process.env), rest.join(' '));
    if (command !== '--help') throw new StartupError(USAGE);
    console.log(USAGE);
}

run(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
});
