import type { IncomingMessage } from 'node:http';
import { parse } from 'cookie';
import type { CookieOptions, Response } from 'express';
import { SESSION_SECONDS } from '../services/session/access-token';

// With this prefix a browser takes a cookie only over HTTPS and only from this very host.
const secretCookies = {
    // Lax, so that a link from a message opens the customer's page signed in.
    site: { name: '__Host-site', sameSite: 'lax' },
    appRefresh: { name: '__Host-app-refresh', sameSite: 'strict' }
} as const;
type SecretCookie = keyof typeof secretCookies;

function optionsOf(cookie: SecretCookie): CookieOptions {
    return { secure: true, httpOnly: true, path: '/', sameSite: secretCookies[cookie].sameSite };
}

export function readSecretCookie({ headers }: IncomingMessage, cookie: SecretCookie): string | undefined {
    return headers.cookie && parse(headers.cookie)[secretCookies[cookie].name];
}

export function setSecretCookie(response: Response, cookie: SecretCookie, value: string): void {
    response.cookie(secretCookies[cookie].name, value, { ...optionsOf(cookie), maxAge: SESSION_SECONDS * 1000 });
}

export function clearSecretCookie(response: Response, cookie: SecretCookie): void {
    response.clearCookie(secretCookies[cookie].name, optionsOf(cookie));
}
