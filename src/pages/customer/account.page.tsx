import type { VNode } from 'preact';
import type { User } from '@contract/records/account';
import { withQuery } from '../addresses';
import { HiddenFields, TextField, type FormState } from '../components/form';
import { CustomerLayout } from '../components/layout';
import { Notice, RefusalNotice } from '../components/pieces';
import { useVisit } from '../visit';
import { accountWords } from '../words/account';
import { commonWords } from '../words/common';

/** With `next` in its form, this is the last step of a first sign-in and asks only for the name. */
export function AccountPage({ user, form, saved }: { user: User; form: FormState; saved?: boolean }): VNode {
    const { language } = useVisit();
    const words = accountWords[language];
    const { next } = form.values;
    const title = next ? words.nameTitle : commonWords[language].account;
    return (
        <CustomerLayout title={title} path={withQuery('/my/account', { next })} section="account">
            <div class="wrap slim page stack">
                <form class="card panel trimmed stack" method="post" action="/my/account" noValidate>
                    <h1>{title}</h1>
                    <RefusalNotice code={form.refusal} />
                    {saved && <Notice tone="success">{words.saved}</Notice>}
                    <HiddenFields values={{ next }} />
                    <TextField
                        form={form}
                        name="name"
                        label={words.name}
                        hint={words.nameHint}
                        typing={{ autocomplete: 'given-name' }}
                    />
                    <button class="button">{next ? words.proceed : words.save}</button>
                </form>
                {!next && (
                    <form class="card panel stack" method="post" action="/my/sign-out">
                        <p class="secondary">
                            {words.signedInAs} <b dir="ltr">{user.phone || user.email}</b>
                        </p>
                        <button class="button quiet">{words.signOut}</button>
                        <a class="text-link" href="/data-deletion">
                            {commonWords[language].deletion}
                        </a>
                    </form>
                )}
            </div>
        </CustomerLayout>
    );
}
