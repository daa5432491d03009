import * as z from 'zod';
import { brand, done, named, pageOf } from '../records/common';
import type { Endpoint } from './endpoint';

export const referenceEndpoints = {
    checkHealth: {
        method: 'get',
        path: '/health',
        summary: 'Whether the server can reach its database',
        access: 'anyone',
        reply: done
    },
    describeApi: {
        method: 'get',
        path: '/openapi.json',
        summary: 'This description',
        access: 'anyone',
        reply: z.unknown(),
        compressed: true
    },
    listBrands: {
        method: 'get',
        path: '/brands',
        summary: 'Every brand',
        access: 'anyone',
        reply: pageOf(brand),
        compressed: true
    },
    listCities: {
        method: 'get',
        path: '/cities',
        summary: 'Governorates and main cities',
        access: 'anyone',
        reply: pageOf(named),
        compressed: true
    }
} as const satisfies Record<string, Endpoint>;
