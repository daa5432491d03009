import type { IncomingMessage } from 'node:http';
import type { Request, Response } from 'express';
import type { Visitor } from '../services/account/sign-in.service';
import type { Context } from '../services/context';
import { issueAccessToken } from '../services/session/access-token';
import type { Caller } from '../services/session/caller';
import { callerOfToken } from '../services/session/session-read.service';
import { endSession, type NewSession } from '../services/session/session-write.service';
import { clientAddressOf } from './connection';
import { clearSecretCookie, readSecretCookie, setSecretCookie } from './cookies';

const identified = Symbol('caller');

/** A bearer outranks the website's cookie, even a bad one: the app and the website may hold different users. */
export function callerOf(context: Context, request: IncomingMessage, bearer?: string): Promise<Caller | null> {
    if (bearer !== undefined) return callerOfToken(context, bearer, 'bearer');
    const cookie = readSecretCookie(request, 'site');
    return cookie ? callerOfToken(context, cookie, 'site') : Promise.resolve(null);
}

/** Asks the database once for each HTTP call, however often it is called. */
export function identifyCaller(
    context: Context,
    request: IncomingMessage & { [identified]?: Promise<Caller | null> }
): Promise<Caller | null> {
    return (request[identified] ??= callerOf(
        context,
        request,
        request.headers.authorization?.replace(/^Bearer /i, '')
    ));
}

export function visitorOf({ settings }: Context, request: Request): Visitor {
    const language = request.acceptsLanguages('ar', 'en') === 'en' ? 'en' : 'ar';
    return { address: clientAddressOf(settings, request), language };
}

/** Takes what `verifySignInCode` gave. */
export function startSiteSession(context: Context, response: Response, { sessionId }: NewSession): void {
    setSecretCookie(response, 'site', issueAccessToken(context.signingKey, sessionId, 'site'));
}

export async function endSiteSession(context: Context, request: Request, response: Response): Promise<void> {
    const caller = await callerOf(context, request);
    if (caller) await endSession(context, caller.sessionId);
    clearSecretCookie(response, 'site');
}
