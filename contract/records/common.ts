import * as z from 'zod';

export const time = z.iso.datetime();

export const partSummary = z
    .object({ brandId: z.string(), model: z.string(), year: z.int(), partName: z.string() })
    .meta({ id: 'Part' });
export type PartSummary = z.infer<typeof partSummary>;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
    item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const named = z.object({ id: z.string(), name_en: z.string(), name_ar: z.string() });
export const brand = named.extend({ active: z.boolean() }).meta({ id: 'Brand' });
export type Brand = z.infer<typeof brand>;

export const done = z.object({ ok: z.literal(true) });
