import { FormData } from 'undici';
import { newPhone } from '../../support/market';
import { ANYONE, offer, part, request, thread, WHILE_LISTED } from './api-table';

// The columns are those of the API's table. Callers come with the website's cookie, and one without a session
// is sent to sign in, which is written as 401. A form that is taken answers 303.

const USERS = '401 401 200 200 200 200 200 200 200';
const USERS_SEND = '401 401 303 303 303 303 303 303 303';
const THE_CUSTOMER_SENDS = '401 401 303 404 404 404 404 404 404';

const form = (fields) => ({
    body: () => String(new URLSearchParams(fields())),
    type: 'application/x-www-form-urlencoded'
});

function photoForm(fields) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.set(name, String(value));
    return { body: () => body };
}

export const siteTable = [
    ['GET /', ANYONE],
    ['GET /parts', ANYONE],
    ['GET /parts/:id', WHILE_LISTED, offer],
    ['GET /privacy', ANYONE],
    [
        'GET /static/:hash/:name',
        ANYONE,
        { path: async (visitor) => /\/static\/[^"]+/.exec((await visitor.get('/')).body)[0] }
    ],
    ['GET /robots.txt', ANYONE],
    ['GET /sitemap.xml', ANYONE],
    ['GET /sitemap-:number.xml', ANYONE, { path: () => '/sitemap-1.xml' }],
    ['GET /data-deletion', ANYONE],
    ['POST /data-deletion', USERS, { changesCaller: true }],

    ['GET /my/sign-in', '200 200 303 303 303 303 303 303 303'],
    ['GET /my/sign-in/code', '200 200 303 303 303 303 303 303 303'],
    ['POST /my/sign-in', ANYONE, form(() => ({ identifier: newPhone() }))],
    [
        'POST /my/sign-in/code',
        '400 400 400 400 400 400 400 400 400',
        form(() => ({ identifier: newPhone(), code: '123456' }))
    ],
    ['POST /my/sign-out', '303 303 303 303 303 303 303 303 303', { changesCaller: true }],
    ['POST /my/account', USERS_SEND, form(() => ({ name: 'Sample' }))],
    ['GET /my/account', USERS],

    ['GET /my/models', ANYONE],
    ['GET /my', USERS],
    ['GET /my/requests', USERS],
    // He is asked for his name first, if he has none.
    ['GET /my/requests/new', '401 401 303 303 200 200 200 200 200', { changesCaller: true }],
    ['POST /my/requests/new', USERS_SEND, photoForm(part)],
    ['GET /my/requests/:id', '401 401 200 404 404 404 404 404 404', request],
    ['POST /my/requests/:id/close', THE_CUSTOMER_SENDS, request],
    [
        'POST /my/requests/:id/offers/:offerId/accept',
        THE_CUSTOMER_SENDS,
        { ...request, ...form(() => ({ version: 1 })) }
    ],
    ['POST /my/requests/:id/offers/:offerId/decline', THE_CUSTOMER_SENDS, request],

    ['GET /my/chats', USERS],
    ['GET /my/chats/:id', '401 401 200 404 404 200 404 404 200', thread],
    ['POST /my/chats/:id', '401 401 303 404 404 303 404 404 403', { ...thread, ...photoForm({ body: 'Hello' }) }]
];
