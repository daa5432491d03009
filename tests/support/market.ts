import { clientOf, succeeded } from './client';
import { skipResendWait } from './sign-in';
import { eventually } from './wait';

let phonesUsed = 0;

export function newPhone() {
    return `+20109${String(++phonesUsed).padStart(7, '0')}`;
}

/** The sign-in codes that the server has printed for identifiers with this ending. */
export function printedCodes(server, ending) {
    return [...server.output().matchAll(/Sign-in code for (\S+): (\d{6})/g)]
        .map(([, identifier, code]) => ({ identifier, code }))
        .filter(({ identifier }) => identifier.endsWith(ending));
}

/** Runs `ask`, then gives the code that the trial server printed for it. */
export async function codeAfter(server, identifier, ask) {
    const earlier = printedCodes(server, identifier).length;
    if (earlier > 0) await skipResendWait(server);
    await ask();
    return eventually(() => printedCodes(server, identifier)[earlier]?.code);
}

export async function signIn(server, identifier = newPhone()) {
    const visitor = clientOf(server);
    const code = await codeAfter(server, identifier, () =>
        succeeded(visitor.post('/auth/otp/request', { identifier }))
    );
    const { accessToken, refreshToken, user } = await succeeded(visitor.post('/auth/otp/verify', { identifier, code }));
    return { ...clientOf(server, accessToken), id: user.id, identifier, refreshToken };
}

export function setShopStatus(server, merchant, status) {
    return server.sql('update merchants set status = $1 where user_id = $2', [status, merchant.id]);
}

export async function newMerchant(server, { status = 'approved', ...shop } = {}) {
    const merchant = await signIn(server);
    const usual = {
        shopName: 'Nile Auto Halves',
        ownerName: 'Sayed Omar',
        phone: '01222333444',
        city: 'cairo',
        brandIds: ['toyota']
    };
    await succeeded(merchant.post('/merchant', { ...usual, ...shop }));
    if (status !== 'pending') await setShopStatus(server, merchant, status);
    return merchant;
}

export function postRequest(customer, fields = {}) {
    const usual = { brandId: 'toyota', model: 'Corolla', year: 2015, partName: 'Left mirror', city: 'giza' };
    return succeeded(customer.post('/requests', { ...usual, ...fields }));
}

export function postOffer(merchant, request, terms = {}) {
    return succeeded(
        merchant.post('/offers', { requestId: request.id, price: 1250, condition: 'used_original', ...terms })
    );
}

export function ageRequest(server, request, days) {
    return server.sql(
        `update part_requests
        set created_at = created_at - $1 * interval '1 day', expires_at = expires_at - $1 * interval '1 day'
        where id = $2`,
        [days, request.id]
    );
}
