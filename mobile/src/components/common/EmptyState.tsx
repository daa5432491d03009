import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@contract/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    hint?: string;
    /** What to do next, such as a button. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.state}>
            <View style={styles.disc}>
                <Icon name={icon} size={40} color="brandText" />
            </View>
            <AppText size="lead" bold centered>
                {title}
            </AppText>
            {Boolean(hint) && (
                <AppText color="textSecondary" centered>
                    {hint}
                </AppText>
            )}
            {children && <View style={styles.next}>{children}</View>}
        </View>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xl * 2 },
        disc: {
            width: 88,
            height: 88,
            borderRadius: 44,
            alignItems: 'center',
            justifyContent: 'center',
            marginBottom: space.sm,
            backgroundColor: palette.brandTint
        },
        next: { marginTop: space.sm, gap: space.sm }
    })
);
