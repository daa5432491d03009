import type { Request, RequestHandler } from 'express';
import type { Context } from '../services/context';
import type { AllowanceKind } from '../services/limit/allowances';
import { spendAllowance } from '../services/limit/limit.service';
import { Refusal } from '../services/refusal';
import { cutOffHugeBody } from './body-size';
import { arrivedOverTls, clientAddressOf, comesFromAnotherSite } from './connection';
import { identifyCaller } from './session.middleware';

// One page asks for many of these.
const PHOTO_OR_FILE = /^\/(?:media|app|static)\//;

// Leaving must stay possible after the hour's writes are spent, and part requests have their own allowance.
const NOT_AN_ORDINARY_WRITE = /^\/(?:auth\/|(?:my\/sign-out|data-deletion|deletion-requests|requests)$)/;

function isRead({ method }: Request): boolean {
    return method === 'GET' || method === 'HEAD';
}

function userAllowanceFor(request: Request): AllowanceKind {
    return isRead(request) || NOT_AN_ORDINARY_WRITE.test(request.path) ? 'reads' : 'writes';
}

/** What every route needs before it runs: TLS, a write from our own pages only, and a caller within his limits. */
export function admitCall(context: Context): RequestHandler {
    const { settings } = context;
    return async (request, response, next) => {
        cutOffHugeBody(request, response);
        if (!arrivedOverTls(settings, request)) throw new Refusal('tls_required');
        if (!isRead(request) && comesFromAnotherSite(settings, request)) throw new Refusal('forbidden');
        if (isRead(request) && PHOTO_OR_FILE.test(request.path)) return next();
        // A route whose reply is the same for everyone says so itself.
        response.setHeader('Cache-Control', 'no-store');
        const caller = await identifyCaller(context, request);
        if (caller) await spendAllowance(context, userAllowanceFor(request), caller.userId);
        else await spendAllowance(context, 'visits', clientAddressOf(settings, request));
        next();
    };
}
