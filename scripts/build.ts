import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { packedFormsOf } from '../src/pages/assets/packing';

const APP_SOURCES = [
    'package-lock.json',
    'contract',
    'mobile/src',
    'mobile/assets',
    'mobile/public',
    'mobile/App.tsx',
    'mobile/index.ts',
    'mobile/app.config.ts',
    'mobile/metro.config.js'
];
const APP_STAMP = 'dist/app.stamp';

function filesUnder(path: string): string[] {
    if (!existsSync(path) || path.endsWith('__tests__')) return [];
    return statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];
}

async function buildServer(): Promise<void> {
    await build({
        entryPoints: ['src/cli.ts'],
        outfile: 'dist/cli.mjs',
        bundle: true,
        packages: 'external',
        platform: 'node',
        format: 'esm',
        target: 'node20',
        charset: 'utf8',
        logLevel: 'warning'
    });
}

async function buildSiteScripts(): Promise<void> {
    await build({
        entryPoints: filesUnder('src/pages/browser'),
        outdir: 'dist/site',
        bundle: true,
        minify: true,
        target: 'es2020',
        charset: 'utf8',
        logLevel: 'error'
    });
}

function buildAppIfStale(): void {
    const hash = createHash('sha256');
    for (const file of APP_SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
    const sources = hash.digest('hex');
    if (existsSync(APP_STAMP) && readFileSync(APP_STAMP, 'utf8') === sources) return;
    console.error('Building the merchant app for the web. This takes about a minute, once.');
    execSync('npx expo export --platform web --output-dir ../dist/app', {
        cwd: 'mobile',
        stdio: ['ignore', 'ignore', 'inherit'],
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' }
    });
    for (const file of filesUnder('dist/app'))
        for (const { extension, bytes } of packedFormsOf(file, readFileSync(file)))
            writeFileSync(file + extension, bytes);
    writeFileSync(APP_STAMP, sources);
}

void Promise.all([buildServer(), buildSiteScripts()]).then(() => {
    if (!process.argv.includes('--server-only')) buildAppIfStale();
});
