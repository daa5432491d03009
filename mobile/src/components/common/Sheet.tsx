import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Overlay } from './Overlay';

interface SheetProps {
    title: string;
    onClose: () => void;
    /** Keeps its full height, so that it does not jump as a search narrows. */
    tall?: boolean;
    children: ReactNode;
}

export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay label={title} onClose={onClose} place="flex-end">
            <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + space.md }]}>
                <Row>
                    <AppText role="heading" size="lead" bold style={styles.title}>
                        {title}
                    </AppText>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
                {children}
            </View>
        </Overlay>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        sheet: {
            width: '100%',
            maxWidth: 720,
            maxHeight: '88%',
            alignSelf: 'center',
            gap: space.sm,
            paddingTop: space.sm,
            paddingHorizontal: space.md,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
            backgroundColor: palette.surface
        },
        tall: { height: '88%' },
        title: { flex: 1 }
    })
);
