import * as z from 'zod';
import { limits } from '../limits';
import { cleanLine } from '../text';
import { optionalText, wholeNumber } from './fields';

/** An HTML form sends an unused filter as empty text. */
export function filter<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined, unknown>> {
    return z.preprocess((input) => (input === '' ? undefined : input), schema.optional()).optional();
}

/** On when bare (`?unpriced`) or `=true`. */
export const flag = z
    .union([z.boolean(), z.enum(['', 'true', '1', 'false', '0'])])
    .transform((input) => input !== false && input !== 'false' && input !== '0')
    .default(false);

export const searchText = optionalText(limits.searchText, cleanLine).default(null);

export const paging = {
    cursor: filter(z.string().max(200, 'cursor_invalid')),
    limit: wholeNumber
        .refine((limit) => limit >= 1, 'invalid')
        .refine((limit) => limit <= limits.page.max, `too_many:${limits.page.max}`)
        .default(limits.page.usual)
};
