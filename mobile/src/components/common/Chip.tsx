import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, touchSize } from '@contract/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChipProps {
    label: string;
    onPress: () => void;
    /** Leave it out for a chip that opens something rather than switching. */
    selected?: boolean;
    /** `radio` for one choice among several. */
    role?: 'checkbox' | 'radio' | 'button';
    icon?: IconName;
    spokenLabel?: string;
}

export function Chip({
    label,
    onPress,
    selected,
    role = selected === undefined ? 'button' : 'checkbox',
    icon,
    spokenLabel
}: ChipProps): ReactNode {
    const styles = useStyles();
    const ink = selected ? 'onBrand' : 'textSecondary';
    return (
        <Tappable
            role={role}
            aria-checked={role === 'button' ? undefined : selected}
            aria-label={spokenLabel ?? label}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {icon && <Icon name={icon} size={16} color={ink} />}
                <AppText size="small" bold={selected} color={ink} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
}

/** Chips bring their own room above and below, as part of their touch target. */
export function ChipRow({ style, ...props }: ViewProps): ReactNode {
    return <View {...props} style={[useStyles().row, style]} />;
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
        target: { minHeight: touchSize, minWidth: touchSize, maxWidth: '100%', justifyContent: 'center' },
        chip: {
            minHeight: 38,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.xs,
            paddingHorizontal: 12,
            borderRadius: radius.chip,
            borderWidth: 1,
            borderColor: palette.border,
            backgroundColor: palette.surface
        },
        selected: { backgroundColor: palette.brand, borderColor: palette.brand },
        label: { flexShrink: 1 }
    })
);
