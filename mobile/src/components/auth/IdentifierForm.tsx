import { useState, type ReactNode } from 'react';
import { codeRequestInput } from '@contract/endpoints/account';
import { useContractForm } from '../../hooks/useContractForm';
import { useLanguage } from '../../hooks/useLanguage';
import { maskPhone } from '../../utils/phone-mask';
import { Button } from '../common/Button';
import { FormText } from '../common/FormText';
import { Notice } from '../common/Pill';

export function IdentifierForm({ onSend }: { onSend: (identifier: string) => Promise<void> }): ReactNode {
    const { t } = useLanguage();
    const [byEmail, setByEmail] = useState(false);
    const form = useContractForm(codeRequestInput, { identifier: '' });
    const submit = form.submitWith(({ identifier }) => onSend(identifier));
    const switchWay = (): void => {
        setByEmail(!byEmail);
        form.reset();
    };
    return (
        <>
            <FormText
                form={form}
                name="identifier"
                label={t(byEmail ? 'account.email' : 'account.identifier')}
                placeholder={byEmail ? 'name@example.com' : '010 1234 5678'}
                inputMode={byEmail ? 'email' : 'tel'}
                autoComplete={byEmail ? 'email' : 'tel'}
                mask={byEmail ? undefined : maskPhone}
                autoCapitalize="none"
                leftToRight
                onSubmitEditing={submit}
            />
            {form.failure && <Notice tone="danger" text={form.failure} />}
            <Button
                label={t(form.failure ? 'common.retry' : 'account.sendCode')}
                busy={form.formState.isSubmitting}
                onPress={submit}
            />
            <Button
                variant="plain"
                compact
                label={t(byEmail ? 'account.usePhone' : 'account.useEmail')}
                onPress={switchWay}
            />
        </>
    );
}
