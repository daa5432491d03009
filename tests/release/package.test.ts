import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { clientOf } from '../support/client';
import { newMerchant, postOffer, postRequest, signIn } from '../support/market';
import { startServer, temporaryFolder } from '../support/server';

const folder = temporaryFolder();
afterAll(() => rmSync(folder, { recursive: true }));

function npm(cwd, ...words) {
    return execFileSync('npm', [...words, '--prefer-offline', '--no-audit', '--no-fund', '--loglevel=error'], {
        cwd,
        encoding: 'utf8',
        stdio: 'pipe'
    });
}

const sources = {
    // From a clone, since packing builds, and would replace the server that other suites are running.
    'npm pack': () => {
        const clone = join(folder, 'clone');
        execFileSync('git', ['clone', '--quiet', '.', clone]);
        return join(clone, npm(clone, 'pack').trim().split('\n').at(-1));
    },
    'a git URL': () => `git+${pathToFileURL(process.cwd())}`
};

test.each(Object.keys(sources))(
    'installed from %s, the command runs the main job',
    async (source) => {
        const home = join(folder, source.replaceAll(' ', '-'));
        mkdirSync(home);
        npm(home, 'install', '--prefix', home, sources[source]());

        const server = await startServer(
            { DATABASE_URL: '' },
            join(home, 'node_modules', '.bin', 'spare-parts-marketplace')
        );
        try {
            await postOffer(await newMerchant(server), await postRequest(await signIn(server)));
            const visitor = clientOf(server);
            expect((await visitor.get('/parts?q=mirror&lang=en')).body).toContain('EGP 1,250');
            const [, script] = /<script src="([^"]+)"/.exec((await visitor.get('/app/')).body);
            expect((await visitor.get(script)).status).toBe(200);
        } finally {
            await server.stop();
        }
    },
    1_200_000
);
