import express, { type Express } from 'express';
import { admitCall } from './middleware/admission.middleware';
import { answerWithError } from './middleware/error.middleware';
import { setSafetyHeaders } from './middleware/headers.middleware';
import { mountApi } from './routes/api.routes';
import { mountMedia } from './routes/media.routes';
import { mountWebApp } from './routes/web-app.routes';
import { mountWebsite } from './routes/website.routes';
import type { Context } from './services/context';
import { Refusal } from './services/refusal';

export function assembleApp(context: Context): Express {
    const app = express();
    app.disable('x-powered-by');
    app.use(setSafetyHeaders(context.settings), admitCall(context));
    mountApi(app, context);
    mountMedia(app, context);
    mountWebApp(app);
    mountWebsite(app, context);
    app.use(() => {
        throw new Refusal('not_found');
    });
    app.use(answerWithError(context));
    return app;
}
