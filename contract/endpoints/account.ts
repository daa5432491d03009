import * as z from 'zod';
import { choice, identifier, line, signInCode } from '../input/fields';
import { languages } from '../language';
import { limits } from '../limits';
import { account, tokens } from '../records/account';
import { done } from '../records/common';
import type { Endpoint } from './endpoint';

export const codeRequestInput = z.object({ identifier });
export const codeCheckInput = z.object({
    identifier,
    code: signInCode,
    useCookie: z
        .boolean()
        .optional()
        .meta({ description: 'For browsers: keep the refresh token in an HttpOnly cookie' })
});

export const accountEndpoints = {
    requestCode: {
        method: 'post',
        path: '/auth/otp/request',
        summary: 'Send a sign-in code to a phone or e-mail',
        access: 'anyone',
        input: codeRequestInput,
        reply: done
    },
    verifyCode: {
        method: 'post',
        path: '/auth/otp/verify',
        summary: 'Exchange the code for tokens',
        access: 'anyone',
        input: codeCheckInput,
        reply: account.extend(tokens.shape)
    },
    renewTokens: {
        method: 'post',
        path: '/auth/token',
        summary: 'Rotate the refresh token, from the body or the cookie',
        access: 'anyone',
        input: z.object({ refreshToken: z.string().max(500).optional() }),
        reply: tokens
    },
    signOut: { method: 'post', path: '/auth/sign-out', summary: 'End this sign-in', access: 'user', reply: done },
    readAccount: { method: 'get', path: '/me', summary: 'The user and his shop', access: 'user', reply: account },
    editAccount: {
        method: 'patch',
        path: '/me',
        summary: 'Change the name or language',
        access: 'user',
        input: z.object({ name: line({ min: 0, max: limits.personName.max }), language: choice(languages) }).partial(),
        reply: account
    },
    savePushToken: {
        method: 'put',
        path: '/me/push-token',
        summary: "Register this device's push token, or remove it with null",
        access: 'user',
        input: z.object({
            token: z
                .string()
                .regex(/^[\x20-\x7e]{1,1000}$/)
                .nullable()
        }),
        reply: done
    }
} as const satisfies Record<string, Endpoint>;
