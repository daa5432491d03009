import type { ReactNode } from 'react';
import { codeCheckInput } from '@contract/endpoints/account';
import { isolateLeftToRight, unbroken } from '@contract/text';
import { typeSize } from '@contract/theme';
import { useAction } from '../../hooks/useAction';
import { useContractForm } from '../../hooks/useContractForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import type { SentCode } from '../../hooks/useSignIn';
import { maskPhone } from '../../utils/phone-mask';
import { Button } from '../common/Button';
import { FormText } from '../common/FormText';
import { Notice } from '../common/Pill';

interface CodeFormProps {
    sent: SentCode;
    onCheck: (identifier: string, code: string) => Promise<void>;
    onResend: (identifier: string) => Promise<void>;
    onBack: () => void;
}

export function CodeForm({ sent: { identifier, resendAt }, onCheck, onResend, onBack }: CodeFormProps): ReactNode {
    const { t } = useLanguage();
    const form = useContractForm(codeCheckInput, { identifier, code: '' });
    const submit = form.submitWith(({ code }) => onCheck(identifier, code));
    const resend = useAction(() => onResend(identifier));
    const seconds = Math.ceil((resendAt - useNow(1000)) / 1000);
    return (
        <>
            <FormText
                form={form}
                name="code"
                label={t('account.code')}
                hint={t('account.codeSent', {
                    identifier: isolateLeftToRight(unbroken(maskPhone(identifier)))
                })}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                bold
                leftToRight
                style={{ fontSize: typeSize.title, letterSpacing: 6, textAlign: 'center' }}
                onSubmitEditing={submit}
            />
            {form.failure && <Notice tone="danger" text={form.failure} />}
            <Button label={t('account.signIn')} busy={form.formState.isSubmitting} onPress={submit} />
            <Button
                variant="secondary"
                compact
                label={seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')}
                disabled={seconds > 0}
                busy={resend.isBusy}
                onPress={resend.run}
            />
            <Button variant="plain" compact label={t('account.changeIdentifier')} onPress={onBack} />
        </>
    );
}
