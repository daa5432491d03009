import { errorCatalogue, type ErrorCode } from '@contract/errors';
import type { Language } from '@contract/language';
import { i18n } from '../i18n';

/** `unreachable` means that no answer came: the call may or may not have been carried out. */
export class ApiError extends Error {
    constructor(
        readonly code: ErrorCode | 'unreachable',
        /** Field to sentence, in the language that the app had when it called. */
        readonly fields: Record<string, string> = {},
        readonly retryAfterSeconds?: number
    ) {
        super(code);
    }

    /** Whether the same call may succeed later. */
    get isPassing(): boolean {
        return ['unreachable', 'unavailable', 'internal', 'rate_limited'].includes(this.code);
    }
}

export function isApiError(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
    return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

export function describeError(error: unknown): string {
    if (!isApiError(error)) return i18n.t('common.failed');
    return error.code === 'unreachable'
        ? i18n.t('common.unreachable')
        : errorCatalogue[error.code][i18n.language as Language];
}
