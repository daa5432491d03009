import type { Request, RequestHandler, Response } from 'express';
import type { VNode } from 'preact';
import { recordId } from '@contract/input/fields';
import type { Language } from '@contract/language';
import { endCompressed } from '../../middleware/compressed-reply';
import { identifyCaller } from '../../middleware/session.middleware';
import { signInAddress } from '../../pages/addresses';
import { Assets } from '../../pages/assets/assets';
import { renderFor, type Visit } from '../../pages/visit';
import type { Context } from '../../services/context';
import { listBrands } from '../../services/reference/brand.service';
import { found, Refusal } from '../../services/refusal';
import type { Caller } from '../../services/session/caller';
import { chooseLanguage } from './language';

const BRANDS_KEPT_MS = 5000;

/** A customer's own lists go uncompressed, so a page of them is shorter than the API's. */
export const LIST_LENGTH = 12;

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
            await this.send(call, page, { isPublic: true });
        };
    }

    /** Needs no sign-in, but may hold something personal. */
    forVisitor(handle: PageHandler): RequestHandler {
        return async (request, response) => {
            const call = await this.begin(request, response);
            await this.send(call, await handle(this.context, call));
        };
    }

    forCustomer(handle: PageHandler<CustomerCall>): RequestHandler {
        return async (request, response) => {
            const call = await this.begin(request, response);
            const caller = await identifyCaller(this.context, request);
            if (!caller && isWrittenForm(request)) throw new Refusal('signed_out');
            if (!caller) return this.send(call, { seeOther: signInAddress(pageBehind(request)) });
            await this.send(call, await handle(this.context, { ...call, caller }), caller);
        };
    }

    /** With the brands as last read, so that it needs no database. */
    show(request: Request, response: Response, page: VNode): Promise<void> {
        return this.send({ request, response, language: chooseLanguage(request, response) }, page);
    }

    private async begin(request: Request, response: Response): Promise<PageCall> {
        // Every page names brands and they hardly change, so they do not cost each page a query.
        if (performance.now() - this.brandsReadAt > BRANDS_KEPT_MS) {
            this.brands = new Map((await listBrands(this.context.db)).map((brand) => [brand.id, brand]));
            this.brandsReadAt = performance.now();
        }
        return { request, response, language: chooseLanguage(request, response) };
    }

    private async send(
        { request, response, language }: PageCall,
        reply: Reply,
        { userId, isPublic }: Audience = {}
    ): Promise<void> {
        if ('seeOther' in reply) return response.redirect(303, reply.seeOther);
        const { brands, assets } = this;
        const visit = { language, origin: originOf(this.context, request), brands, assets, userId };
        response.setHeader('Content-Type', 'text/html; charset=utf-8');
        const html = `<!doctype html>${renderFor(visit, reply)}`;
        if (isPublic) await endCompressed(request, response, html);
        else response.end(html);
    }
}

/** A request or a message, whose text a redirect would lose. */
export function isWrittenForm({ method, path }: Request): boolean {
    return method === 'POST' && /^\/my\/(?:requests\/new|chats\/[^/]+)$/.test(path);
}

/** The page that a call asked for, or that its form was on. */
export function pageBehind({ method, path, originalUrl }: Request): string {
    if (method === 'POST') return path.replace(/\/(?:offers\/.*|close|code)$/, '').replace(/sign-out$/, 'account');
    // Two slashes would name another host.
    return originalUrl.replace(/^[/\\]+/, '/');
}
