import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../config/settings';

type Directives = Record<string, string[]>;

const SELF = "'self'";
const NONE = "'none'";
const TWO_YEARS_SECONDS = 2 * 365 * 24 * 60 * 60;

// HSTS holds for every port of a name, so on localhost it would break the user's other local servers.
const LOCAL_HOST = /^(?:(?:[^:]+\.)?localhost|127\.[\d.]+|\[::1\])(?::\d+)?$/i;
const WEB_APP_PATH = /^\/app(?:[/?]|$)/;

function websitePolicy({ PUBLIC_URL }: Settings): Directives {
    return {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        styleSrc: [SELF],
        fontSrc: [SELF],
        imgSrc: [SELF, 'blob:', 'data:'],
        // Safari before 15.4 does not count a socket as 'self'.
        connectSrc: PUBLIC_URL ? [SELF, PUBLIC_URL.replace('https', 'wss')] : [SELF],
        manifestSrc: [SELF],
        formAction: [SELF],
        baseUri: [NONE],
        frameAncestors: [NONE]
    };
}

/** react-native-web writes its styles inline, and a picked photo is read back from its blob: or data: address. */
function webAppPolicy(website: Directives): Directives {
    const { connectSrc = [] } = website;
    return { ...website, styleSrc: [SELF, "'unsafe-inline'"], connectSrc: [...connectSrc, 'blob:', 'data:'] };
}

/** Helmet's dozen steps give the same headers on every call, so they run once, on a blank reply. */
function headersFor(directives: Directives): [string, string][] {
    const blank = new ServerResponse(new IncomingMessage(new Socket()));
    helmet({
        contentSecurityPolicy: { useDefaults: false, directives },
        // With helmet's no-referrer, browsers would send our own forms with `Origin: null`.
        referrerPolicy: { policy: 'same-origin' },
        xFrameOptions: { action: 'deny' },
        strictTransportSecurity: false,
        xDnsPrefetchControl: false,
        xDownloadOptions: false,
        xPermittedCrossDomainPolicies: false,
        xXssProtection: false
    })(blank.req, blank, () => undefined);
    return Object.entries(blank.getHeaders()).map(([name, value]) => [name, String(value)]);
}

export function setSafetyHeaders(settings: Settings): RequestHandler {
    const policy = websitePolicy(settings);
    const [usual, forWebApp] = [headersFor(policy), headersFor(webAppPolicy(policy))];
    return (request, response, next) => {
        for (const [name, value] of WEB_APP_PATH.test(request.url) ? forWebApp : usual) response.setHeader(name, value);
        if (!LOCAL_HOST.test(request.headers.host ?? ''))
            response.setHeader('Strict-Transport-Security', `max-age=${TWO_YEARS_SECONDS}; includeSubDomains`);
        next();
    };
}
