import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from '../common/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorCatalogue } from '@contract/errors';
import { space } from '@contract/theme';
import { useShop } from '../../hooks/useAccount';
import { useLanguage } from '../../hooks/useLanguage';
import { themedStyles } from '../../hooks/useTheme';
import type { ThreadEntry } from '../../hooks/useThread';
import { Notice } from '../common/Pill';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ThreadProps {
    conversationId: string;
    pinned: ReactNode;
    /** A shorter header, for when the keyboard takes half of the screen. */
    pinnedWhileTyping?: ReactNode;
}

export function Thread({ conversationId, pinned, pinnedWhileTyping = pinned }: ThreadProps): ReactNode {
    const { language } = useLanguage();
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
    const isSuspended = useShop()?.status === 'suspended';
    const list = useRef<FlatList<ThreadEntry>>(null);
    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.thread}>
            <ScrollView
                style={styles.pinned}
                contentContainerStyle={styles.pinnedContent}
                keyboardShouldPersistTaps="handled"
            >
                {isTyping ? pinnedWhileTyping : pinned}
            </ScrollView>
            <MessageList ref={list} conversationId={conversationId} />
            <View style={[styles.footer, { paddingBottom: space.sm + (isTyping ? 0 : bottom) }]}>
                {isSuspended ? (
                    <Notice tone="warning" icon="ban-outline" text={errorCatalogue.merchant_suspended[language]} />
                ) : (
                    <Composer
                        conversationId={conversationId}
                        onSend={() => list.current?.scrollToOffset({ offset: 0 })}
                    />
                )}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles((palette) => {
    const bar = { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface };
    return StyleSheet.create({
        thread: { flex: 1 },
        pinned: { ...bar, flexGrow: 0, flexShrink: 0, maxHeight: '50%', borderBottomWidth: 1 },
        pinnedContent: { paddingHorizontal: space.md, paddingVertical: 12 },
        footer: { ...bar, padding: space.sm }
    });
});
