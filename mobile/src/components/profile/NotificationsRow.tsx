import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { usePushToggle } from '../../hooks/usePush';
import { themedStyles } from '../../hooks/useTheme';
import { Tappable } from '../common/Tappable';
import { SettingRow } from './SettingRow';

/** The whole row is the switch. React Native's own follows I18nManager, not the app's direction. */
export function NotificationsRow(): ReactNode {
    const { t } = useLanguage();
    const styles = useStyles();
    const { isOn, run, isBusy } = usePushToggle();
    const label = t('account.notifications');
    return (
        <Tappable role="switch" aria-checked={isOn} aria-label={label} disabled={isBusy} onPress={() => run(!isOn)}>
            <SettingRow icon="notifications-outline" label={label}>
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <View style={styles.thumb} />
                </View>
            </SettingRow>
        </Tappable>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: palette.inputBorder },
        trackOn: { alignItems: 'flex-end', backgroundColor: palette.brand },
        thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.onBrand }
    })
);
