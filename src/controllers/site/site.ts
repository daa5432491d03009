import { parse } from 'cookie';
import type { Request, RequestHandler, Response } from 'express';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { recordId } from '@contract/input/fields';
import { languages, type Language } from '@contract/language';
import { endCompressed } from '../../middleware/compressed-reply';
import { identifyCaller } from '../../middleware/session.middleware';
import { signInAddress } from '../../pages/addresses';
import { Assets } from '../../pages/assets/assets';
import { ErrorPage } from '../../pages/public/error.page';
import { VisitContext, type Visit } from '../../pages/visit';
import type { Context } from '../../services/context';
import { listBrands } from '../../services/reference/brand.service';
import { found, type Refusal } from '../../services/refusal';
import type { Caller } from '../../services/session/caller';

const LANGUAGE_COOKIE = 'lang';
const LANGUAGE_KEPT_MS = 365 * 24 * 60 * 60 * 1000;
const BRANDS_KEPT_MS = 5000;

export interface PageCall {
    request: Request;
    response: Response;
    language: Language;
}

export interface CustomerCall extends PageCall {
    caller: Caller;
}

interface Audience {
    userId?: string;
    isPublic?: boolean;
}

/** A page to show, or the address to go on to. */
export type Reply = VNode | { seeOther: string };
export type PageHandler<Call = PageCall> = (context: Context, call: Call) => Reply | Promise<Reply>;

export function idIn(request: Request, name = 'id'): string {
    return found(recordId.safeParse(request.params[name]).data);
}

export function originOf({ settings }: Context, request: Request): string {
    return settings.PUBLIC_URL ?? `https://${request.headers.host}`;
}

function chooseLanguage(request: Request, response: Response): Language {
    const remembered = parse(request.headers.cookie ?? '')[LANGUAGE_COOKIE];
    const asked = [request.query.lang].flat().at(-1);
    const language =
        languages.find((known) => known === asked) ?? languages.find((known) => known === remembered) ?? 'ar';
    if (asked === language && remembered !== language)
        response.cookie(LANGUAGE_COOKIE, language, {
            maxAge: LANGUAGE_KEPT_MS,
            secure: true,
            httpOnly: true,
            sameSite: 'lax'
        });
    return language;
}

/** Turns page handlers into Express handlers, and holds what all pages share. */
export class Site {
    readonly assets = new Assets();
    private brands: Visit['brands'] = new Map();
    private brandsReadAt = -Infinity;

    constructor(private readonly context: Context) {}

    /** The same for everyone, so it may be compressed and stored, but is asked for again on each view. */
    forEveryone(handle: PageHandler): RequestHandler {
        return async (request, response) => {
            const call = await this.begin(request, response);
            const page = await handle(this.context, call);
            response.setHeader('Cache-Control', 'no-cache').vary('Cookie');
            this.send(call, page, { isPublic: true });
        };
    }

    /** Needs no sign-in, but may hold something personal. */
    forVisitor(handle: PageHandler): RequestHandler {
        return async (request, response) => {
            const call = await this.begin(request, response);
            this.send(call, await handle(this.context, call));
        };
    }

    forCustomer(handle: PageHandler<CustomerCall>): RequestHandler {
        return async (request, response) => {
            const call = await this.begin(request, response);
            const caller = await identifyCaller(this.context, request);
            if (!caller) return this.send(call, { seeOther: signInAddress(pageBehind(request)) });
            this.send(call, await handle(this.context, { ...call, caller }), caller);
        };
    }

    /** Reads nothing, since the database may be what failed. */
    showRefusal(request: Request, response: Response, { code, status, details }: Refusal): void {
        if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
        response.status(status).set('Cache-Control', 'no-store');
        const path = code === 'not_found' ? '/' : pageBehind(request);
        this.send(
            { request, response, language: chooseLanguage(request, response) },
            <ErrorPage code={code} path={path} />
        );
    }

    private async begin(request: Request, response: Response): Promise<PageCall> {
        // Every page names brands and they hardly change, so they do not cost each page a query.
        if (performance.now() - this.brandsReadAt > BRANDS_KEPT_MS) {
            this.brands = new Map((await listBrands(this.context.db)).map((brand) => [brand.id, brand]));
            this.brandsReadAt = performance.now();
        }
        return { request, response, language: chooseLanguage(request, response) };
    }

    private send({ request, response, language }: PageCall, reply: Reply, { userId, isPublic }: Audience = {}): void {
        if ('seeOther' in reply) return response.redirect(303, reply.seeOther);
        const { brands, assets } = this;
        const visit = { language, origin: originOf(this.context, request), brands, assets, userId };
        response.setHeader('Content-Type', 'text/html; charset=utf-8');
        const html = `<!doctype html>${renderToString(<VisitContext.Provider value={visit}>{reply}</VisitContext.Provider>)}`;
        if (isPublic) endCompressed(request, response, html);
        else response.end(html);
    }
}

/** The page that a call asked for, or that its form was on. */
function pageBehind({ method, path, originalUrl }: Request): string {
    if (method === 'POST') return path.replace(/\/(?:offers\/.*|close|code)$/, '').replace(/sign-out$/, 'account');
    // Two slashes would name another host.
    return originalUrl.replace(/^[/\\]+/, '/');
}
