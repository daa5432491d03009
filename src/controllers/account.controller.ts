import type { Response } from 'express';
import type { accountEndpoints } from '@contract/endpoints/account';
import type { Tokens } from '@contract/records/account';
import { clearSecretCookie, readSecretCookie, setSecretCookie } from '../middleware/cookies';
import { visitorOf } from '../middleware/session.middleware';
import { editAccount, readAccount } from '../services/account/account.service';
import { requestSignInCode, verifySignInCode } from '../services/account/sign-in.service';
import { endSession, renewSession, savePushToken, tokensFor } from '../services/session/session-write.service';
import { done, type Controller } from './controller';

/** In a browser the refresh token stays where no script can read it. */
function keepRefreshInCookie(response: Response, { accessToken, refreshToken }: Required<Tokens>): Tokens {
    setSecretCookie(response, 'appRefresh', refreshToken);
    return { accessToken };
}

export const accountController: Controller<typeof accountEndpoints> = {
    requestCode: async (context, { request, input }) => {
        await requestSignInCode(context, visitorOf(context, request), input.identifier);
        return done;
    },
    verifyCode: async (context, { request, response, input }) => {
        const session = await verifySignInCode(context, visitorOf(context, request), input);
        const account = await readAccount(context.db, session.userId);
        const tokens = tokensFor(context, session);
        return { ...(input.useCookie ? keepRefreshInCookie(response, tokens) : tokens), ...account };
    },
    renewTokens: async (context, { request, response, input }) => {
        if (input.refreshToken !== undefined) return renewSession(context, input.refreshToken);
        const tokens = await renewSession(context, readSecretCookie(request, 'appRefresh') ?? '');
        return keepRefreshInCookie(response, tokens);
    },
    signOut: async (context, { caller, request, response }) => {
        await endSession(context, caller.sessionId);
        clearSecretCookie(response, request.headers.authorization ? 'appRefresh' : 'site');
        return done;
    },
    readAccount: ({ db }, { caller }) => readAccount(db, caller.userId),
    editAccount: ({ db }, { caller, input }) => editAccount(db, caller.userId, input),
    savePushToken: async ({ db }, { caller, input }) => {
        await savePushToken(db, caller.sessionId, input.token);
        return done;
    }
};
