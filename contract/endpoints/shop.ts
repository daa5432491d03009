import * as z from 'zod';
import { brandId, choice, city, line, phone, year } from '../input/fields';
import { limits } from '../limits';
import { halfSections, merchant } from '../records/account';
import type { Endpoint } from './endpoint';

export const halfInput = z
    .object({ brandId, model: line(limits.model), yearFrom: year, yearTo: year, section: choice(halfSections) })
    .refine(({ yearFrom, yearTo }) => yearFrom <= yearTo, { path: ['yearTo'], error: 'year_order' });

const shopFields = z.object({
    shopName: line(limits.shopName),
    ownerName: line(limits.personName),
    phone,
    city,
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    brandIds: z
        .array(brandId, 'brand_required')
        .min(1, 'brand_required')
        .max(limits.brandsPerShop, `too_many:${limits.brandsPerShop}`)
        .transform((ids) => [...new Set(ids)]),
    pushEnabled: z.boolean().optional(),
    halves: z.array(halfInput).max(limits.halvesPerShop, `too_many:${limits.halvesPerShop}`).optional()
});

const wholePin = z.refine<{ lat?: number | null; lng?: number | null }>(({ lat, lng }) => typeof lat === typeof lng, {
    path: ['lat'],
    error: 'pin_incomplete'
});

export const shopInput = shopFields.check(wholePin);

export const shopEndpoints = {
    openShop: {
        method: 'post',
        path: '/merchant',
        summary: 'Set up a shop, which waits for approval',
        access: 'user',
        input: shopInput,
        reply: merchant,
        creates: true
    },
    editShop: {
        method: 'patch',
        path: '/merchant',
        summary: 'Change any shop field; null lat and lng remove the pin',
        access: 'shop',
        input: shopFields.partial().check(wholePin),
        reply: merchant
    }
} as const satisfies Record<string, Endpoint>;
