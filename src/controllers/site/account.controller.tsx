import * as z from 'zod';
import { line } from '@contract/input/fields';
import { limits } from '@contract/limits';
import { safeNext, withQuery } from '../../pages/addresses';
import { AccountPage } from '../../pages/customer/account.page';
import { editAccount, readAccount } from '../../services/account/account.service';
import type { Context } from '../../services/context';
import { parseOrRefuse } from '../../services/refusal';
import { refusedForm, textsOf } from './forms';
import type { CustomerCall, PageHandler } from './site';

const nameInput = z.object({ name: line(limits.personName) });

/** The step that asks for a name before `next`, if the user has none yet. */
export async function nameStepBefore({ db }: Context, userId: string, next: string): Promise<string | null> {
    return (await readAccount(db, userId)).user.name ? null : withQuery('/my/account', { next });
}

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
