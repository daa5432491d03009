import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from './keyboard';
import { usePalette } from '../../hooks/useTheme';
import { DirectedView } from './DirectedView';

interface OverlayProps {
    label: string;
    onClose: () => void;
    place: ViewStyle['justifyContent'];
    children: ReactNode;
}

/** Covers the screen while it is mounted. A tap outside its content, or Android's Back, closes it. */
export function Overlay({ label, onClose, place, children }: OverlayProps): ReactNode {
    const { scrim } = usePalette();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            onRequestClose={onClose}
        >
            <DirectedView>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={{ flex: 1, justifyContent: place, backgroundColor: scrim }}
                >
                    <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                    {children}
                </KeyboardAvoidingView>
            </DirectedView>
        </Modal>
    );
}
