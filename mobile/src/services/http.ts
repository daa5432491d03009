import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { errorCatalogue, type ErrorBody } from '@contract/errors';
import type { Tokens } from '@contract/records/account';
import { useLanguageStore } from '../stores/language.store';
import { useSessionStore } from '../stores/session.store';
import { ApiError, isApiError } from '../utils/api-error';
import { noteServerDate } from '../utils/clock';
import { probeServer } from './connection';
import { addressOf } from './server-address';
import { tokenVault } from './token-vault';

const TIMEOUT_MS = 20_000;

export function toApiError({ error }: Partial<ErrorBody>, retryAfterSeconds?: number): ApiError {
    // A proxy's error page has no code, and a newer server may have one that this app does not know.
    if (!error || !(error.code in errorCatalogue)) return new ApiError('unavailable');
    return new ApiError(error.code, error.fields, retryAfterSeconds);
}

async function sendAs<Reply>(token: string | null, path: string, config: AxiosRequestConfig): Promise<Reply> {
    const headers = {
        'Accept-Language': useLanguageStore.getState().language,
        ...(token && { Authorization: `Bearer ${token}` })
    };
    try {
        const reply = await axios<Reply>({ timeout: TIMEOUT_MS, ...config, url: addressOf(path), headers });
        noteServerDate(String(reply.headers.date));
        return reply.data;
    } catch (error) {
        if (!isAxiosError<Partial<ErrorBody> | null>(error) || axios.isCancel(error as unknown)) throw error;
        if (error.response)
            throw toApiError(error.response.data ?? {}, Number(error.response.headers['retry-after']) || undefined);
        void probeServer();
        throw new ApiError('unreachable');
    }
}

let renewal: Promise<string> | null = null;

async function fetchAccessToken(): Promise<string> {
    const { userId } = useSessionStore.getState();
    try {
        const refreshToken = (await tokenVault.read())?.refreshToken;
        const tokens = await sendAs<Tokens>(null, '/auth/token', { method: 'post', data: { refreshToken } });
        if (useSessionStore.getState().userId !== userId) throw new ApiError('unreachable');
        await tokenVault.write(tokens);
        useSessionStore.setState({ accessToken: tokens.accessToken });
        return tokens.accessToken;
    } catch (error) {
        // Only the server's own "no" ends a sign-in: never a dead link or a 5xx.
        if (isApiError(error, 'signed_out')) useSessionStore.setState({ userId: null, accessToken: null });
        throw error;
    }
}

/** HTTP calls and the socket share one renewal, since two would race the rotating refresh token. */
export async function accessTokenOtherThan(refused: string | null): Promise<string> {
    const { accessToken, userId } = useSessionStore.getState();
    if (!userId) throw new ApiError('signed_out');
    if (accessToken && accessToken !== refused) return accessToken;
    renewal ??= fetchAccessToken().finally(() => (renewal = null));
    return renewal;
}

/** Sends as the signed-in user, if there is one, renewing his token once if it is refused. */
export async function send<Reply>(path: string, config: AxiosRequestConfig): Promise<Reply> {
    if (!useSessionStore.getState().userId) return sendAs(null, path, config);
    const token = await accessTokenOtherThan(null);
    try {
        return await sendAs(token, path, config);
    } catch (error) {
        if (!isApiError(error, 'signed_out')) throw error;
        return sendAs(await accessTokenOtherThan(token), path, config);
    }
}
