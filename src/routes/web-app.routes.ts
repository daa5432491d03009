import type { Express } from 'express';
import servePacked from 'express-static-gzip';
import { paths } from '../config/paths';
import { KEPT_FOR_GOOD } from '../controllers/site/static.controller';

/** The merchant app's web build, which the build has compressed. Everything but its first page has a hash in its name. */
export function mountWebApp(app: Express): void {
    app.use(
        '/app',
        servePacked(paths.webApp, {
            enableBrotli: true,
            orderPreference: ['br'],
            serveStatic: {
                setHeaders: (response, path) =>
                    response.setHeader('Cache-Control', /[0-9a-f]{32}/.test(path) ? KEPT_FOR_GOOD : 'no-cache')
            }
        })
    );
}
