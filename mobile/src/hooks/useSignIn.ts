import { useState } from 'react';
import { limits } from '@contract/limits';
import { callApi } from '../services/api';
import { signIn } from '../services/session';
import { ApiError, describeError, isApiError } from '../utils/api-error';
import { serverNow } from '../utils/clock';

export interface SentCode {
    identifier: string;
    resendAt: number;
}

interface SignIn {
    sent: SentCode | null;
    sendCode: (identifier: string) => Promise<void>;
    checkCode: (identifier: string, code: string) => Promise<void>;
    startOver: () => void;
}

async function checkCode(identifier: string, code: string): Promise<void> {
    try {
        await signIn(identifier, code);
    } catch (error) {
        throw isApiError(error, 'code_wrong') ? new ApiError(error.code, { code: describeError(error) }) : error;
    }
}

export function useSignIn(): SignIn {
    const [sent, setSent] = useState<SentCode | null>(null);
    const sendCode = async (identifier: string): Promise<void> => {
        let waitSeconds: number = limits.code.resendSeconds;
        try {
            await callApi('requestCode', { input: { identifier } });
        } catch (error) {
            // A code went out moments ago, perhaps with a reply that was lost: he can type that one.
            const wait = isApiError(error, 'rate_limited') ? error.retryAfterSeconds : undefined;
            if (wait === undefined || wait > waitSeconds) throw error;
            waitSeconds = wait;
        }
        setSent({ identifier, resendAt: serverNow() + waitSeconds * 1000 });
    };
    return { sent, sendCode, checkCode, startOver: () => setSent(null) };
}
