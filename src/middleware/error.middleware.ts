import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Language } from '@contract/language';
import type { Context } from '../services/context';
import { asRefusal } from '../services/failure';
import type { Refusal } from '../services/refusal';

function replyLanguage(request: Request): Language {
    return request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
}

export function markRefused(response: Response, { status, details }: Refusal): Response {
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    // A static file's encoding is set before its range or precondition is checked.
    response.removeHeader('Content-Encoding');
    return response.status(status).set('Cache-Control', 'no-store');
}

export function answerWithError({ log }: Context): ErrorRequestHandler {
    return (error: unknown, request, response, next) => {
        if (response.headersSent) return next(error);
        const refusal = asRefusal(error, log);
        markRefused(response, refusal)
            .type('json')
            .json(refusal.bodyIn(replyLanguage(request)));
    };
}
