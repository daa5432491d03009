import * as z from 'zod';
import { languages } from '../language';
import { time } from './common';

export const user = z
    .object({
        id: z.string(),
        role: z.enum(['merchant', 'customer', 'admin']),
        name: z.string(),
        phone: z.string(),
        email: z.string().nullable(),
        language: z.enum(languages),
        createdAt: time
    })
    .meta({ id: 'User' });
export type User = z.infer<typeof user>;

export const halfSections = ['front', 'rear', 'whole'] as const;
export const half = z.object({
    brandId: z.string(),
    model: z.string(),
    yearFrom: z.int(),
    yearTo: z.int(),
    section: z.enum(halfSections)
});
export type Half = z.infer<typeof half>;

export const merchant = z
    .object({
        userId: z.string(),
        shopName: z.string(),
        ownerName: z.string(),
        phone: z.string(),
        city: z.string(),
        lat: z.number().nullable(),
        lng: z.number().nullable(),
        brandIds: z.array(z.string()),
        status: z.enum(['pending', 'approved', 'suspended']),
        pushEnabled: z.boolean(),
        rating: z.number().nullable(),
        halves: z.array(half)
    })
    .meta({ id: 'Merchant' });
export type Merchant = z.infer<typeof merchant>;
export type MerchantStatus = Merchant['status'];

export const account = z.object({ user, merchant: merchant.nullable() });
export type Account = z.infer<typeof account>;

export const tokens = z.object({
    accessToken: z.string(),
    refreshToken: z.string().optional().meta({ description: 'Absent when it is kept in a cookie' })
});
export type Tokens = z.infer<typeof tokens>;

export const deletionRequest = z
    .object({ id: z.string(), userId: z.string(), createdAt: time, status: z.enum(['received', 'done']) })
    .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof deletionRequest>;
