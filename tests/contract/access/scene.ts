import { clientOf, succeeded } from '../../support/client';
import { newMerchant, postOffer, postRequest, setShopStatus, signIn } from '../../support/market';
import { noisyPhoto } from '../../support/raw-http';
import { skipResendWait } from '../../support/sign-in';

/**
 * In the order of the tables' columns. The customer owns a Toyota request, which the approved merchant has priced.
 * The rival deals in Toyota too. The suspended merchant priced it before his suspension, in place of the approved one.
 * "Signed out" is the customer himself, on a phone where he has signed out.
 */
export const KINDS = [
    'visitor',
    'signedOut',
    'customer',
    'another',
    'pending',
    'approved',
    'rival',
    'wrongBrand',
    'suspended'
];

export async function signInAgain(server, user) {
    await skipResendWait(server);
    await server.sql('update sign_in_codes set sent_today = 0');
    return signIn(server, user.identifier);
}

export async function assembleCast(server) {
    const customer = await signIn(server);
    const signedOut = await signInAgain(server, customer);
    await succeeded(signedOut.post('/auth/sign-out'));
    return {
        visitor: clientOf(server),
        signedOut,
        customer,
        another: await signIn(server),
        pending: await newMerchant(server, { status: 'pending' }),
        approved: await newMerchant(server),
        rival: await newMerchant(server),
        wrongBrand: await newMerchant(server, { brandIds: ['kia'] }),
        suspended: await newMerchant(server, { status: 'suspended' })
    };
}

let scenesSet = 0;
const photoBytes = noisyPhoto(16);

/** New records for one call, so that no call depends on what another did. */
export async function setScene(server, cast, kind, { withPhotos = false } = {}) {
    const merchant = kind === 'suspended' ? cast.suspended : cast.approved;
    const photo = await photoBytes;
    const upload = async (user) => (withPhotos ? [(await succeeded(user.upload(photo))).url] : []);
    const request = await postRequest(cast.customer, {
        partName: `Mirror ${++scenesSet}`,
        photoUrls: await upload(cast.customer)
    });
    if (kind === 'suspended') await setShopStatus(server, merchant, 'approved');
    const offer = await postOffer(merchant, request, {
        photoUrls: [...(await upload(merchant)), ...(await upload(merchant))]
    });
    if (kind === 'suspended') await setShopStatus(server, merchant, 'suspended');
    return { request, offer, thread: { id: offer.conversationId }, photo };
}
