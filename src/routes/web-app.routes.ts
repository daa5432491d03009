import compression from 'compression';
import express, { type Express } from 'express';
import { paths } from '../config/paths';

/** The merchant app's web build. Everything but its first page has a content hash in its name. */
export function mountWebApp(app: Express): void {
    app.use(
        '/app',
        compression(),
        express.static(paths.webApp, {
            setHeaders: (response, path) => {
                const isHashed = /[0-9a-f]{32}/.test(path);
                response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
            }
        })
    );
}
