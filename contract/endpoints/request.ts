import * as z from 'zod';
import { brandId, city, clientId, line, optionalText, photoUrls, vin, year } from '../input/fields';
import { filter, flag, paging, searchText } from '../input/query';
import { limits } from '../limits';
import { done, pageOf } from '../records/common';
import { feedItem, partRequest, requestDetail } from '../records/request';
import type { Endpoint } from './endpoint';

export const requestInput = z.object({
    brandId,
    model: line(limits.model),
    year,
    partName: line(limits.partName),
    city,
    description: optionalText(limits.description).default(null),
    vin: vin.default(null),
    photoUrls: photoUrls.default([]),
    clientId: clientId.optional()
});

const feedQuery = z.object({
    brandId: filter(brandId),
    unpriced: flag,
    halves: flag,
    skipped: flag,
    q: searchText,
    ...paging
});

export const requestEndpoints = {
    readFeed: {
        method: 'get',
        path: '/requests',
        summary: "Open requests for the merchant's brands, newest first; `skipped` lists the ones that he set aside",
        access: 'approved',
        input: feedQuery,
        reply: pageOf(feedItem),
        compressed: true
    },
    postRequest: {
        method: 'post',
        path: '/requests',
        summary: 'Ask for a part',
        access: 'user',
        input: requestInput,
        reply: partRequest,
        creates: true
    },
    listMyRequests: {
        method: 'get',
        path: '/requests/mine',
        summary: "The customer's own requests",
        access: 'user',
        input: z.object(paging),
        reply: pageOf(partRequest)
    },
    readRequest: {
        method: 'get',
        path: '/requests/:id',
        summary: 'One request, for its customer or a merchant who may see it',
        access: 'user',
        reply: requestDetail
    },
    skipRequest: {
        method: 'put',
        path: '/requests/:id/skip',
        summary: 'Set a request aside',
        access: 'approved',
        reply: done
    },
    restoreRequest: {
        method: 'delete',
        path: '/requests/:id/skip',
        summary: 'Bring a skipped request back',
        access: 'approved',
        reply: done
    }
} as const satisfies Record<string, Endpoint>;
