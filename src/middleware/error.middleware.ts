import type { ErrorRequestHandler, Request } from 'express';
import type { Language } from '@contract/language';
import type { Context } from '../services/context';
import { asRefusal } from '../services/failure';

export function replyLanguage(request: Request): Language {
    return request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
}

export function answerWithError({ log }: Context): ErrorRequestHandler {
    return (error: unknown, request, response, next) => {
        if (response.headersSent) return next(error);
        const refusal = asRefusal(error, log);
        const { retryAfterSeconds } = refusal.details;
        if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
        response
            .status(refusal.status)
            .set('Cache-Control', 'no-store')
            .json(refusal.bodyIn(replyLanguage(request)));
    };
}
