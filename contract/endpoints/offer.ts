import * as z from 'zod';
import { choice, clientId, optionalText, photoUrls, price, recordId, warrantyDays, wholeNumber } from '../input/fields';
import { filter, paging } from '../input/query';
import { limits } from '../limits';
import { pageOf } from '../records/common';
import { conditions, offer, offerCounts, offerStatuses, priceGuide, receivedOffer } from '../records/offer';
import { partRequest } from '../records/request';
import type { Endpoint } from './endpoint';

export const offerTermsInput = z.object({
    price,
    condition: choice(conditions),
    warrantyDays: warrantyDays.optional(),
    note: optionalText(limits.note).optional(),
    photoUrls: photoUrls.optional()
});

const offerChange = offerTermsInput
    .partial()
    .extend({ status: choice(['withdrawn', 'sold', 'not_sold']).optional() })
    .refine(({ status, ...terms }) => !status || Object.keys(terms).length === 0, {
        path: ['status'],
        error: 'status_with_terms'
    });

export const offerEndpoints = {
    priceRequest: {
        method: 'post',
        path: '/offers',
        summary: 'Price a request: 201 for a new offer, 200 when it edits or repeats one',
        access: 'approved',
        input: offerTermsInput.extend({ requestId: recordId, clientId: clientId.optional() }),
        reply: offer,
        creates: true
    },
    listMyOffers: {
        method: 'get',
        path: '/offers/mine',
        summary: "The merchant's offers, newest first",
        access: 'shop',
        input: z.object({ status: filter(choice(offerStatuses)), ...paging }),
        reply: pageOf(offer)
    },
    countMyOffers: {
        method: 'get',
        path: '/offers/mine/counts',
        summary: 'How many offers he has in each status',
        access: 'shop',
        reply: offerCounts
    },
    readOffer: { method: 'get', path: '/offers/:id', summary: 'One of his offers', access: 'shop', reply: offer },
    changeOffer: {
        method: 'patch',
        path: '/offers/:id',
        summary: 'Edit the terms, or withdraw, or mark sold or not sold',
        access: 'approved',
        input: offerChange,
        reply: offer
    },
    readPriceGuide: {
        method: 'get',
        path: '/requests/:id/price-guide',
        summary: 'His last price for this part, and the range of its public listings',
        access: 'approved',
        reply: priceGuide
    },
    listReceivedOffers: {
        method: 'get',
        path: '/requests/:id/offers',
        summary: "The offers on the customer's request",
        access: 'user',
        input: z.object(paging),
        reply: pageOf(receivedOffer)
    },
    acceptOffer: {
        method: 'post',
        path: '/offers/:id/accept',
        summary: 'Accept the version that the customer saw',
        access: 'user',
        input: z.object({ version: wholeNumber }),
        reply: receivedOffer
    },
    declineOffer: {
        method: 'post',
        path: '/offers/:id/decline',
        summary: 'Decline an offer, or back out of an accepted one',
        access: 'user',
        reply: receivedOffer
    },
    closeRequest: {
        method: 'post',
        path: '/requests/:id/close',
        summary: 'Close an open request and reject its offers',
        access: 'user',
        reply: partRequest
    }
} as const satisfies Record<string, Endpoint>;
