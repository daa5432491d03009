import { codeCheckInput, codeRequestInput } from '@contract/endpoints/account';
import { limits } from '@contract/limits';
import { endSiteSession, identifyCaller, startSiteSession, visitorOf } from '../../middleware/session.middleware';
import { safeNext } from '../../pages/addresses';
import { CodePage, SignInPage } from '../../pages/customer/sign-in.page';
import { requestSignInCode, verifySignInCode } from '../../services/account/sign-in.service';
import { parseOrRefuse, Refusal } from '../../services/refusal';
import { nameStepBefore } from './account.controller';
import { refusedForm, textsOf } from './forms';
import type { PageHandler } from './site';

function isResendWait(error: unknown): boolean {
    if (!(error instanceof Refusal) || error.code !== 'rate_limited') return false;
    return (error.details.retryAfterSeconds ?? Infinity) <= limits.code.resendSeconds;
}

export const showSignIn: PageHandler = async (context, { request }) => {
    const next = safeNext(textsOf(request.query).next);
    return (await identifyCaller(context, request)) ? { seeOther: next } : <SignInPage form={{ values: { next } }} />;
};

export const sendCode: PageHandler = async (context, { request, response, language }) => {
    const form = { values: textsOf(request.body) };
    try {
        const { identifier } = parseOrRefuse(codeRequestInput, form.values);
        await requestSignInCode(context, { ...visitorOf(context, request), language }, identifier);
        return <CodePage form={form} />;
    } catch (error) {
        // After a double tap or a reload, the code that was just sent still works.
        if (isResendWait(error)) return <CodePage form={form} tooSoon />;
        return <SignInPage form={refusedForm(context, response, form, error)} />;
    }
};

export const checkCode: PageHandler = async (context, { request, response, language }) => {
    const form = { values: textsOf(request.body) };
    const next = safeNext(form.values.next);
    try {
        const input = parseOrRefuse(codeCheckInput, form.values);
        const session = await verifySignInCode(context, { ...visitorOf(context, request), language }, input);
        startSiteSession(context, response, session);
        // Someone who came to leave is not asked for more of his data.
        const nameStep = next === '/data-deletion' ? null : await nameStepBefore(context, session.userId, next);
        return { seeOther: nameStep ?? next };
    } catch (error) {
        return <CodePage form={refusedForm(context, response, form, error)} />;
    }
};

export const signOut: PageHandler = async (context, { request, response }) => {
    await endSiteSession(context, request, response);
    return { seeOther: '/' };
};
