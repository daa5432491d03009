import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, touchSize } from '@contract/theme';
import { themedStyles } from '../../hooks/useTheme';
import { showToast, useOverlayStore } from '../../stores/overlay.store';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

export function ToastHost(): ReactNode {
    const toast = useOverlayStore((overlays) => overlays.toast);
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.text);
        const timer = setTimeout(() => showToast(null), toast.action || toast.tone === 'danger' ? 6000 : 3000);
        return () => clearTimeout(timer);
    }, [toast]);
    if (!toast) return null;
    const { text, tone, action } = toast;
    const act = (): void => {
        showToast(null);
        action?.onPress();
    };
    return (
        // Without an action it lets taps through to the header under it.
        <Row role="status" style={[styles.toast, { top: top + space.xs, pointerEvents: action ? 'auto' : 'none' }]}>
            {tone && <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle-outline'} color="gold" />}
            <AppText size="small" color="onBrand" style={styles.text}>
                {text}
            </AppText>
            {action && (
                <Tappable onPress={act} style={styles.action}>
                    <AppText size="small" bold centered color="gold">
                        {action.label}
                    </AppText>
                </Tappable>
            )}
        </Row>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        toast: {
            position: 'absolute',
            alignSelf: 'center',
            width: '94%',
            maxWidth: 688,
            minHeight: touchSize,
            paddingHorizontal: space.md,
            borderRadius: radius.control,
            backgroundColor: palette.night
        },
        text: { flex: 1, paddingVertical: space.sm },
        action: { minHeight: touchSize, minWidth: touchSize, justifyContent: 'center' }
    })
);
