import type { ReactNode } from 'react';
import { isolateLeftToRight } from '@contract/text';
import { useLanguage } from '../../hooks/useLanguage';
import { useLocator, type Pin } from '../../hooks/useLocator';
import { Button, IconButton } from '../common/Button';
import { Field } from '../common/Field';
import { Notice } from '../common/Pill';
import { PinMap } from './PinMap';

export function PinField({ pin, onChange }: { pin: Pin | null; onChange: (pin: Pin | null) => void }): ReactNode {
    const { t } = useLanguage();
    const { locate, isLocating, hasFailed } = useLocator(onChange);
    return (
        <Field label={t('account.pin')} hint={t('account.contactHint')}>
            {pin ? (
                <>
                    <Notice
                        tone="success"
                        icon="location-outline"
                        text={t('account.pinSet', {
                            place: isolateLeftToRight(`${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}`)
                        })}
                    >
                        <IconButton
                            icon="trash-outline"
                            color="danger"
                            label={t('account.removePin')}
                            onPress={() => onChange(null)}
                        />
                    </Notice>
                    <PinMap pin={pin} onMove={onChange} />
                </>
            ) : (
                <Button
                    variant="secondary"
                    icon="location-outline"
                    label={t('account.useLocation')}
                    busy={isLocating}
                    onPress={locate}
                />
            )}
            {hasFailed && <Notice tone="warning" text={t('account.locationDenied')} />}
        </Field>
    );
}
