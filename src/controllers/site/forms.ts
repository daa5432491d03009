import { createHash } from 'node:crypto';
import type { Request, Response } from 'express';
import { errorCatalogue, type ErrorCode } from '@contract/errors';
import type { Bilingual } from '@contract/language';
import { mediaUrlPattern } from '@contract/media';
import { describeProblem } from '@contract/problems';
import type { FormState } from '../../pages/components/form';
import { photoTooLarge } from '../../pages/words/requests';
import type { Context } from '../../services/context';
import { asRefusal } from '../../services/failure';
import { CAMERA_PHOTO_BYTES, readPhotoForm } from '../../middleware/photo-form';
import { storePhoto } from '../../services/media/photo-write.service';
import type { CustomerCall } from './site';

const FIELD_OF_REFUSAL: Partial<Record<ErrorCode, string>> = {
    code_wrong: 'code',
    use_email: 'identifier',
    use_phone: 'identifier',
    photo_broken: 'photos',
    photo_type: 'photos',
    photo_too_large: 'photos'
};

/** The single text values of a query or a form's body. */
export function textsOf(fields: unknown): FormState['values'] {
    const entries = Object.entries<unknown>({ ...(fields as object | undefined) });
    return Object.fromEntries(entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'));
}

export function problemInWords(problem: string): Bilingual {
    return { ar: describeProblem(problem, 'ar'), en: describeProblem(problem, 'en') };
}

/** The form as it was sent, with the reason that it failed: beside its field, where it has one. */
export function refusedForm({ log }: Context, response: Response, form: FormState, error: unknown): FormState {
    const { code, status, details } = asRefusal(error, log);
    response.status(status);
    const field = FIELD_OF_REFUSAL[code];
    if (field) {
        const reason = code === 'photo_too_large' ? photoTooLarge(CAMERA_PHOTO_BYTES / 2 ** 20) : errorCatalogue[code];
        return { ...form, problems: { [field]: reason } };
    }
    const problems = Object.entries(details.fields ?? {}).map(
        ([name, problem]) => [/^(?:photoUrls|imageUrl)/.test(name) ? 'photos' : name, problemInWords(problem)] as const
    );
    return { ...form, refusal: code, problems: Object.fromEntries(problems) };
}

type TypedForm = Required<Pick<FormState, 'values' | 'photoUrls'>>;

/** A read form's text, and the photos that it had stored before. */
export function typedFormOf(request: Request): TypedForm {
    const { photoUrls, ...fields } = (request.body ?? {}) as Record<string, unknown>;
    const stored = [photoUrls]
        .flat()
        .map(String)
        .filter((url) => mediaUrlPattern.test(url));
    return { values: textsOf(fields), photoUrls: stored };
}

interface ReceivedForm {
    form: TypedForm;
    /** The same for a repeat of this very submission, and different once anything in it is changed. */
    clientId: string;
    /** Why a photo was not taken. The text and the other photos are kept all the same. */
    photoError?: unknown;
}

/** Stores a form's photos before its text is checked, so that a mistake in the text costs no second upload. */
export async function receivePhotoForm(
    context: Context,
    { request, response, caller }: CustomerCall,
    count: number
): Promise<ReceivedForm> {
    let photoError: unknown;
    const remember = (error: unknown): undefined => void (photoError ??= error);
    const photos = await readPhotoForm(request, response, { name: 'photos', count, bytes: CAMERA_PHOTO_BYTES }).catch(
        remember
    );
    const form = typedFormOf(request);
    const fingerprint = createHash('sha256').update(JSON.stringify(request.body ?? {}));
    for (const bytes of photos ?? []) {
        fingerprint.update(bytes);
        const stored = await storePhoto(context, caller.userId, bytes).catch(remember);
        if (stored) form.photoUrls.push(stored.url);
    }
    return { form, clientId: fingerprint.digest('hex'), photoError };
}
