import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { touchSize } from '@contract/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

interface SettingRowProps {
    icon: IconName;
    label: string;
}

export function SettingRow({ icon, label, children }: SettingRowProps & { children: ReactNode }): ReactNode {
    return (
        <Row gap="md" style={styles.row}>
            <Icon name={icon} size={22} color="brandText" />
            <AppText style={styles.label}>{label}</AppText>
            {children}
        </Row>
    );
}

export function SettingLink({ onPress, ...row }: SettingRowProps & { onPress: () => void }): ReactNode {
    return (
        <Tappable aria-label={row.label} onPress={onPress}>
            <SettingRow {...row}>
                <Icon name="chevron-forward" color="textMuted" />
            </SettingRow>
        </Tappable>
    );
}

const styles = StyleSheet.create({ row: { minHeight: touchSize }, label: { flex: 1 } });
