import { FormData } from 'undici';
import { newPhone } from '../../support/market';

// A row holds a route, the status that each kind of caller gets, and how to call it: `on` gives the record for
// `:id`, `body` the body, and `changesCaller` asks for a cast of its own. The columns are:
//   visitor, signed out, customer, another customer, pending, approved, rival, wrong brand, suspended

export const ANYONE = '200 200 200 200 200 200 200 200 200';
// A suspension hides the shop's listings, also from the shop.
export const WHILE_LISTED = '200 200 200 200 200 200 200 200 404';
const USERS = '401 401 200 200 200 200 200 200 200';
const USERS_CREATE = '401 401 201 201 201 201 201 201 201';
const SHOPS = '401 401 403 403 200 200 200 200 200';
const BRAND_MERCHANTS = '401 401 403 403 403 200 200 404 403';
const THE_CUSTOMER = '401 401 200 404 404 404 404 404 404';
const PARTICIPANTS = '401 401 200 404 404 200 404 404 200';

export const request = { on: (scene) => scene.request };
export const offer = { on: (scene) => scene.offer };
export const thread = { on: (scene) => scene.thread };
export const part = { brandId: 'kia', model: 'Rio', year: 2015, partName: 'Bonnet', city: 'giza' };
const shop = {
    shopName: 'Sample Shop',
    ownerName: 'Sample Owner',
    phone: '01222333444',
    city: 'cairo',
    brandIds: ['kia']
};
const sending = (body) => ({ body: () => body });

function photoForm({ photo }) {
    const form = new FormData();
    form.set('file', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
    return form;
}

const photoRows = [
    ["the request's", '404 401 200 404 404 200 200 404 404', (scene) => scene.request.photoUrls[0]],
    ["the offer's first", ANYONE, (scene) => scene.offer.photoUrls[0]],
    ["the offer's second", '404 401 200 404 404 200 404 404 200', (scene) => scene.offer.photoUrls[1]]
].flatMap(([which, statuses, urlOf]: [string, string, (scene) => string]) =>
    ['GET /media/:id', 'GET /media/:id/thumbnail'].map((route) => [
        route,
        statuses,
        { which, withPhotos: true, on: (scene) => ({ id: urlOf(scene).split('/').pop() }) }
    ])
);

export const apiTable = [
    ['GET /health', ANYONE],
    ['GET /openapi.json', ANYONE],
    ['GET /brands', ANYONE],
    ['GET /cities', ANYONE],
    ['GET /listings', ANYONE],
    ['GET /listings/:id', WHILE_LISTED, offer],

    ['POST /auth/otp/request', ANYONE, { body: () => ({ identifier: newPhone() }) }],
    // Being signed in stands in for neither a code nor a refresh token.
    [
        'POST /auth/otp/verify',
        '400 400 400 400 400 400 400 400 400',
        sending({ identifier: '01099999999', code: '123456' })
    ],
    ['POST /auth/token', '401 401 401 401 401 401 401 401 401', sending({})],
    ['POST /auth/sign-out', USERS, { changesCaller: true }],
    ['GET /me', USERS],
    ['PATCH /me', USERS, sending({ name: 'Sample' })],
    ['PUT /me/push-token', USERS, sending({ token: 'phone' })],
    ['POST /deletion-requests', USERS_CREATE, { changesCaller: true }],

    ['POST /merchant', '401 401 201 201 409 409 409 409 409', { ...sending(shop), changesCaller: true }],
    ['PATCH /merchant', SHOPS, sending({ city: 'giza' })],

    ['GET /requests', '401 401 403 403 403 200 200 200 403'],
    ['POST /requests', USERS_CREATE, sending(part)],
    ['GET /requests/mine', USERS],
    ['GET /requests/:id', '401 401 200 404 403 200 200 404 403', request],
    ['PUT /requests/:id/skip', BRAND_MERCHANTS, request],
    ['DELETE /requests/:id/skip', BRAND_MERCHANTS, request],
    ['GET /requests/:id/price-guide', BRAND_MERCHANTS, request],
    ['GET /requests/:id/offers', THE_CUSTOMER, request],
    ['POST /requests/:id/close', THE_CUSTOMER, request],

    [
        'POST /offers',
        '401 401 403 403 403 200 201 404 403',
        { body: (scene) => ({ requestId: scene.request.id, price: 900, condition: 'new' }) }
    ],
    ['GET /offers/mine', SHOPS],
    ['GET /offers/mine/counts', SHOPS],
    ['GET /offers/:id', '401 401 403 403 404 200 404 404 200', offer],
    ['PATCH /offers/:id', '401 401 403 403 403 200 404 404 403', { ...offer, ...sending({ price: 900 }) }],
    ['POST /offers/:id/accept', THE_CUSTOMER, { ...offer, ...sending({ version: 1 }) }],
    ['POST /offers/:id/decline', THE_CUSTOMER, offer],

    ['GET /conversations', USERS],
    ['GET /conversations/unread', USERS],
    ['POST /conversations', BRAND_MERCHANTS, { body: (scene) => ({ requestId: scene.request.id }) }],
    ['GET /conversations/:id', PARTICIPANTS, thread],
    ['GET /conversations/:id/messages', PARTICIPANTS, thread],

    ['POST /media', USERS_CREATE, { body: photoForm }],
    ...photoRows
];

/** An event's refusal is given as its HTTP status. The 401s are refused at the handshake. */
export const eventTable = [
    ['message:send', '401 401 200 404 404 200 404 404 403', { clientId: 'one', kind: 'text', body: 'Hello' }],
    ['message:read', PARTICIPANTS, {}]
];
