import type { ComponentChildren, VNode } from 'preact';
import { safeNext, signInAddress } from '../addresses';
import { HiddenFields, TextField, type FormState } from '../components/form';
import { Layout } from '../components/layout';
import { Notice, RefusalNotice } from '../components/pieces';
import { useVisit } from '../visit';
import { accountWords } from '../words/account';

function SignInCard({ title, form, children }: { title: string; form: FormState; children: ComponentChildren }): VNode {
    return (
        <Layout title={title} path={signInAddress(safeNext(form.values.next))} section="account" scripts={['forms']}>
            <div class="wrap slim page">
                <div class="card panel trimmed stack">
                    <h1>{title}</h1>
                    <RefusalNotice code={form.refusal} />
                    {children}
                </div>
            </div>
        </Layout>
    );
}

export function SignInPage({ form }: { form: FormState }): VNode {
    const words = accountWords[useVisit().language];
    return (
        <SignInCard title={words.signIn} form={form}>
            <p class="secondary">{words.signInHint}</p>
            <form class="stack" method="post" action="/my/sign-in" noValidate>
                <HiddenFields values={{ next: form.values.next }} />
                <TextField
                    form={form}
                    name="identifier"
                    label={words.identifier}
                    typing={{ dir: 'ltr', inputMode: 'email', autocomplete: 'username', autocapitalize: 'none' }}
                />
                <button class="button">{words.sendCode}</button>
            </form>
        </SignInCard>
    );
}

export function CodePage({ form, tooSoon }: { form: FormState; tooSoon?: boolean }): VNode {
    const words = accountWords[useVisit().language];
    const { identifier, next } = form.values;
    return (
        <SignInCard title={words.codeTitle} form={form}>
            {tooSoon && <Notice tone="warning">{words.resendTooSoon}</Notice>}
            <p class="secondary">
                {words.codeSentTo} <b dir="ltr">{identifier}</b>
            </p>
            <form class="stack" method="post" action="/my/sign-in/code" noValidate>
                <HiddenFields values={{ identifier, next }} />
                <TextField
                    form={form}
                    name="code"
                    label={words.code}
                    typing={{ dir: 'ltr', inputMode: 'numeric', autocomplete: 'one-time-code', autofocus: true }}
                />
                <button class="button">{words.signIn}</button>
            </form>
            <form class="row spread" method="post" action="/my/sign-in">
                <HiddenFields values={{ identifier, next }} />
                <button class="text-link">{words.resend}</button>
                <a class="text-link" href={signInAddress(safeNext(next))}>
                    {words.changeIdentifier}
                </a>
            </form>
        </SignInCard>
    );
}
