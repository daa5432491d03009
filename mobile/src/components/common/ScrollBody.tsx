import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@contract/theme';
import { themedStyles } from '../../hooks/useTheme';

/** A screen's scrolling content. The footer stays in reach, above the keyboard, and the focused field above both. */
export function ScrollBody({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactNode {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + space.xl}
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
            >
                <View style={[styles.content, !footer && { paddingBottom: bottom + space.md }]}>{children}</View>
            </KeyboardAwareScrollView>
            {footer && (
                <KeyboardStickyView offset={{ opened: bottom }}>
                    <View
                        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                        style={[styles.footer, { paddingBottom: bottom + 12 }]}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        scroll: { flex: 1 },
        content: { gap: space.md, padding: space.md },
        footer: {
            gap: space.sm,
            paddingTop: 12,
            paddingHorizontal: space.md,
            borderTopWidth: 1,
            borderColor: palette.border,
            backgroundColor: palette.surface
        }
    })
);
