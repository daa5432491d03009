import * as z from 'zod';
import { cityIdOf } from '../cities';
import { limits } from '../limits';
import { mediaUrlPattern } from '../media';
import type { Problem } from '../problems';
import { characterCount, cleanLine, cleanParagraphs, foldDigits } from '../text';
import { readIdentifier, readPhone } from './contact';
import { readSignInCode, readYear } from './numbers';
import { readPrice } from './price';
import type { Reading } from './reading';
import { tidyVin } from './vin';
import { readWarrantyDays } from './warranty';

const missingOrInvalid = {
    error: ({ input }: { input?: unknown }): Problem => (input == null ? 'required' : 'invalid')
};

/** A field that takes a JSON number or the text that a person typed. */
function typed<Value>(read: (text: string | number) => Reading<Value>): z.ZodType<Value, string | number> {
    return z.union([z.string(), z.number()], missingOrInvalid).transform((input, context) => {
        const reading = read(input);
        if (reading.problem === undefined) return reading.value;
        context.addIssue({ code: 'custom', message: reading.problem });
        return z.NEVER;
    });
}

function readText(text: string, min: number, max: number): Reading<string> {
    const length = characterCount(text);
    if (length > max) return { problem: `too_long:${max}` };
    if (length < min) return { problem: length === 0 ? 'required' : `too_short:${min}` };
    return { value: text };
}

export function line({ min, max }: { min: number; max: number }): z.ZodType<string, string | number> {
    return typed((input) => readText(cleanLine(String(input)), min, max));
}

/** Left empty, it becomes null. */
export function optionalText(max: number, clean = cleanParagraphs): z.ZodType<string | null, string | number | null> {
    return typed<string | null>((input) => {
        const text = clean(String(input));
        return text === '' ? { value: null } : readText(text, 0, max);
    }).nullable();
}

export function choice<const Options extends readonly string[]>(
    options: Options
): z.ZodEnum<{ [Option in Options[number]]: Option }> {
    return z.enum(options, missingOrInvalid);
}

export const price = typed(readPrice);
export const year = typed(readYear);
export const warrantyDays = typed(readWarrantyDays).nullable();
export const signInCode = typed(readSignInCode);
export const identifier = typed(readIdentifier);
export const phone = typed(readPhone);
export const city = line(limits.city).transform((text) => cityIdOf(text) ?? text);
export const vin = optionalText(limits.vin, tidyVin);
export const recordId = z.guid(missingOrInvalid).toLowerCase();
export const clientId = z.string(missingOrInvalid).regex(/^[\x21-\x7e]{1,100}$/);
export const brandId = z
    .string(missingOrInvalid)
    .trim()
    .toLowerCase()
    .regex(/^[a-z0-9-]{1,40}$/, 'brand_unknown');
export const photoUrl = z.string().regex(mediaUrlPattern, 'photo_unknown');
export const photoUrls = z
    .array(photoUrl)
    .max(limits.photosPerRecord, `too_many:${limits.photosPerRecord}`)
    .transform((urls) => [...new Set(urls)]);
export const wholeNumber = typed<number>((input) => {
    const digits = foldDigits(String(input)).trim();
    return /^\d{1,9}$/.test(digits) ? { value: Number(digits) } : { problem: 'not_a_number' };
});

/** One problem for each field that has any, keyed by its dotted path. */
export function problemsByField(error: z.ZodError): Record<string, string> {
    const entries = error.issues.map(({ path, message }): [string, string] => [path.join('.') || 'body', message]);
    return Object.fromEntries(entries.reverse());
}
