import { join } from 'node:path';

// The server runs only as its bundle in dist/, one level under the package's root.
const packageRoot = join(import.meta.dirname, '..');

export const paths = {
    migrations: join(packageRoot, 'migrations'),
    publicFiles: join(packageRoot, 'public'),
    siteScripts: join(packageRoot, 'dist', 'site'),
    webApp: join(packageRoot, 'dist', 'app')
};
