import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@contract/theme';
import { useComposer } from '../../hooks/useComposer';
import { useLanguage } from '../../hooks/useLanguage';
import { usePalette } from '../../hooks/useTheme';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Pill';
import { InputBox } from '../common/TextField';

export function Composer({ conversationId, onSend }: { conversationId: string; onSend: () => void }): ReactNode {
    const { t } = useLanguage();
    const { brand } = usePalette();
    const { typed, setTyped, problem, canSend, send, picker } = useComposer(conversationId);
    const picking = { color: 'textSecondary', disabled: picker.isBusy } as const;
    return (
        <Column gap="sm">
            {problem && <Notice tone="danger" text={problem} />}
            <Row style={styles.row}>
                <Column grow>
                    <InputBox
                        aria-label={t('chat.message')}
                        placeholder={t('chat.message')}
                        value={typed}
                        onChangeText={setTyped}
                        invalid={Boolean(problem)}
                        multiline
                        numberOfLines={typed.length > 30 || typed.includes('\n') ? 4 : 1}
                        style={styles.input}
                    />
                </Column>
                {typed === '' ? (
                    <Row style={styles.pickers}>
                        <IconButton
                            {...picking}
                            icon="images-outline"
                            label={t('chat.sendFromGallery')}
                            onPress={() => picker.run('gallery')}
                        />
                        <IconButton
                            {...picking}
                            icon="camera-outline"
                            label={t('chat.sendFromCamera')}
                            onPress={() => picker.run('camera')}
                        />
                    </Row>
                ) : (
                    <IconButton
                        icon="send"
                        color="onBrand"
                        label={t('chat.send')}
                        disabled={!canSend}
                        onPress={() => {
                            send();
                            onSend();
                        }}
                        style={{ backgroundColor: brand }}
                    />
                )}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-end' },
    pickers: { gap: 0, marginStart: -space.xs },
    input: { maxHeight: 120 }
});
