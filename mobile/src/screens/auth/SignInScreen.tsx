import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from '../../components/common/keyboard';
import { SafeAreaView } from 'react-native-safe-area-context';
import { productName, space } from '@contract/theme';
import logo from '../../../assets/logo.png';
import { CodeForm } from '../../components/auth/CodeForm';
import { IdentifierForm } from '../../components/auth/IdentifierForm';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LanguageSwitch } from '../../components/common/LanguageSwitch';
import { useLanguage } from '../../hooks/useLanguage';
import { useSignIn } from '../../hooks/useSignIn';
import { themedStyles, usePalette } from '../../hooks/useTheme';

// Keeps the button under the field in view above the keyboard.
const BUTTON_ROOM = 120;

export function SignInScreen(): ReactNode {
    const { t, language } = useLanguage();
    const { brand, brandDeep } = usePalette();
    const styles = useStyles();
    const { sent, sendCode, checkCode, startOver } = useSignIn();
    return (
        <LinearGradient colors={[brand, brandDeep]} style={styles.fill}>
            <SafeAreaView style={styles.fill}>
                <KeyboardAwareScrollView
                    bottomOffset={BUTTON_ROOM}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.language}>
                        <LanguageSwitch />
                    </View>
                    <View style={styles.middle}>
                        <View style={styles.ring}>
                            <Image source={logo} accessibilityLabel="" style={styles.logo} />
                        </View>
                        <AppText role="heading" size="display" bold centered color="onBrand">
                            {productName[language]}
                        </AppText>
                        <AppText centered color="onBrand">
                            {t('account.tagline')}
                        </AppText>
                        <Card style={styles.card}>
                            {sent ? (
                                <CodeForm sent={sent} onCheck={checkCode} onResend={sendCode} onBack={startOver} />
                            ) : (
                                <IdentifierForm onSend={sendCode} />
                            )}
                        </Card>
                    </View>
                </KeyboardAwareScrollView>
            </SafeAreaView>
        </LinearGradient>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        fill: { flex: 1 },
        content: { flexGrow: 1, width: '100%', maxWidth: 460, alignSelf: 'center', padding: space.md },
        language: { alignSelf: 'flex-end' },
        middle: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingBottom: space.xl },
        ring: { alignSelf: 'center', padding: space.md, borderRadius: 64, borderWidth: 2, borderColor: palette.gold },
        logo: { width: 72, height: 72 },
        card: {
            marginTop: space.md,
            gap: 12,
            padding: space.lg,
            paddingBottom: space.sm,
            borderWidth: 0,
            borderTopWidth: 4,
            borderColor: palette.gold
        }
    })
);
