import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useOverlayStore } from '../../stores/overlay.store';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

export function ConfirmDialog(): ReactNode {
    const { t } = useLanguage();
    const question = useOverlayStore((overlays) => overlays.question);
    if (!question) return null;
    const { title, hint, confirmLabel, cancelLabel = t('common.cancel'), destructive, answer } = question;
    return (
        <Overlay label={title} onClose={() => answer(false)} place="center">
            <Card style={styles.dialog}>
                <AppText role="heading" size="lead" bold>
                    {title}
                </AppText>
                {Boolean(hint) && <AppText color="textSecondary">{hint}</AppText>}
                <Button
                    variant={destructive ? 'danger' : 'primary'}
                    label={confirmLabel}
                    onPress={() => answer(true)}
                    style={styles.confirm}
                />
                <Button variant="quiet" label={cancelLabel} onPress={() => answer(false)} />
            </Card>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    dialog: { width: '88%', maxWidth: 420, alignSelf: 'center', padding: space.lg, paddingBottom: space.md },
    confirm: { marginTop: space.sm }
});
