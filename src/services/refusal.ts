import type * as z from 'zod';
import { errorCatalogue, type ErrorBody, type ErrorCode } from '@contract/errors';
import { problemsByField } from '@contract/input/fields';
import type { Language } from '@contract/language';
import { describeProblem } from '@contract/problems';

interface RefusalDetails {
    /** Field to problem key. */
    fields?: Record<string, string>;
    retryAfterSeconds?: number;
}

/** An expected "no". The API, the socket and the website each show it in their own way. */
export class Refusal extends Error {
    constructor(
        readonly code: ErrorCode,
        readonly details: RefusalDetails = {}
    ) {
        super(code);
    }

    get status(): number {
        return errorCatalogue[this.code].status;
    }

    bodyIn(language: Language): ErrorBody {
        const { fields } = this.details;
        const sentences = Object.entries(fields ?? {}).map(
            ([field, problem]) => [field, describeProblem(problem, language)] as const
        );
        const message = errorCatalogue[this.code][language];
        return { error: { code: this.code, message, fields: fields && Object.fromEntries(sentences) } };
    }
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const { data, error } = schema.safeParse(input);
    if (error) throw new Refusal('invalid_input', { fields: problemsByField(error) });
    return data;
}

export function found<Value>(value: Value | null | undefined): Value {
    if (value == null) throw new Refusal('not_found');
    return value;
}
