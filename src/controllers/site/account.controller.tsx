import * as z from 'zod';
import { codeCheckInput, codeRequestInput } from '@contract/endpoints/account';
import { line } from '@contract/input/fields';
import { limits } from '@contract/limits';
import { endSiteSession, identifyCaller, startSiteSession, visitorOf } from '../../middleware/session.middleware';
import { safeNext, withQuery } from '../../pages/addresses';
import { AccountPage } from '../../pages/customer/account.page';
import { CodePage, SignInPage } from '../../pages/customer/sign-in.page';
import { DeletionPage, PrivacyPage } from '../../pages/public/legal.page';
import { editAccount, readAccount } from '../../services/account/account.service';
import { requestSignInCode, verifySignInCode } from '../../services/account/sign-in.service';
import type { Context } from '../../services/context';
import { requestDeletion } from '../../services/deletion/deletion.service';
import { parseOrRefuse, Refusal } from '../../services/refusal';
import { refusedForm, textsOf } from './forms';
import type { CustomerCall, PageHandler } from './site';

const nameInput = z.object({ name: line(limits.personName) });

/** The step that asks for a name before `next`, if the user has none yet. */
export async function nameStepBefore({ db }: Context, userId: string, next: string): Promise<string | null> {
    return (await readAccount(db, userId)).user.name ? null : withQuery('/my/account', { next });
}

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

export const showAccount: PageHandler<CustomerCall> = async ({ db }, { request, caller }) => {
    const { user } = await readAccount(db, caller.userId);
    const { next, saved } = textsOf(request.query);
    return <AccountPage user={user} form={{ values: { name: user.name, next } }} saved={Boolean(saved)} />;
};

export const saveName: PageHandler<CustomerCall> = async (context, { request, response, caller }) => {
    const form = { values: textsOf(request.body) };
    try {
        await editAccount(context.db, caller.userId, parseOrRefuse(nameInput, form.values));
        return { seeOther: form.values.next ? safeNext(form.values.next) : '/my/account?saved=true' };
    } catch (error) {
        const { user } = await readAccount(context.db, caller.userId);
        return <AccountPage user={user} form={refusedForm(context, response, form, error)} />;
    }
};

export const signOut: PageHandler = async (context, { request, response }) => {
    await endSiteSession(context, request, response);
    return { seeOther: '/' };
};

export const showPrivacy: PageHandler = ({ settings }) => <PrivacyPage operator={settings.OPERATOR} />;

export const showDeletion: PageHandler = async (context, { request }) => (
    <DeletionPage stage={(await identifyCaller(context, request)) ? 'signedIn' : 'signedOut'} />
);

export const askForDeletion: PageHandler<CustomerCall> = async (context, { request, response, caller }) => {
    await requestDeletion(context, caller.userId);
    await endSiteSession(context, request, response);
    return <DeletionPage stage="received" />;
};
