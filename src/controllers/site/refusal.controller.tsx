import type { ErrorRequestHandler, Request, Response } from 'express';
import type { VNode } from 'preact';
import type { ErrorCode } from '@contract/errors';
import { markRefused } from '../../middleware/error.middleware';
import { readTextAlone } from '../../middleware/photo-form';
import { UnsentPage } from '../../pages/customer/unsent.page';
import { ErrorPage } from '../../pages/public/error.page';
import type { Context } from '../../services/context';
import { asRefusal } from '../../services/failure';
import { typedFormOf } from './forms';
import { isWrittenForm, pageBehind, type Site } from './site';

const SITE_PATH = /^\/(?:(?:parts|my|privacy|data-deletion)(?:\/|$)|$)/;
// Never `forbidden`: a form from another site must not come back as one of ours.
const PASSING: ErrorCode[] = ['signed_out', 'rate_limited', 'unavailable', 'internal'];

function isForPerson(request: Request, code: ErrorCode): boolean {
    // Plain HTTP gets no page at all.
    if (code === 'tls_required') return false;
    return SITE_PATH.test(request.path) || (code === 'not_found' && request.accepts('json', 'html') === 'html');
}

async function pageFor(request: Request, response: Response, code: ErrorCode): Promise<VNode> {
    const { path } = request;
    if (!isWrittenForm(request) || !PASSING.includes(code))
        return <ErrorPage code={code} path={code === 'not_found' ? '/' : pageBehind(request)} />;
    await readTextAlone(request, response);
    const form = { ...typedFormOf(request), refusal: code };
    return <UnsentPage action={path} form={form} takesSeveralPhotos={path === '/my/requests/new'} />;
}

/** Asks nothing of the database, since it may be what failed. */
export function showRefusals(site: Site, { log }: Context): ErrorRequestHandler {
    return async (error: unknown, request, response, next) => {
        const refusal = asRefusal(error, log);
        if (response.headersSent || !isForPerson(request, refusal.code)) return next(refusal);
        markRefused(response, refusal);
        await site.show(request, response, await pageFor(request, response, refusal.code));
    };
}
