import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, touchSize, type Palette } from '@contract/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const variants = {
    primary: { fill: 'brand', ink: 'onBrand' },
    secondary: { fill: 'brandTint', ink: 'brandText' },
    danger: { fill: 'dangerTint', ink: 'danger' },
    plain: { fill: undefined, ink: 'brandText' },
    quiet: { fill: undefined, ink: 'textSecondary' }
} satisfies Record<string, { fill?: keyof Palette; ink: keyof Palette }>;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof variants;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    /** For a button inside a card. */
    compact?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    busy,
    disabled,
    compact,
    style
}: ButtonProps): ReactNode {
    const palette = usePalette();
    const { fill, ink } = variants[variant];
    return (
        <Tappable
            onPress={onPress}
            disabled={disabled || busy}
            aria-busy={busy}
            aria-label={label}
            style={[styles.button, !compact && styles.roomy, fill && { backgroundColor: palette[fill] }, style]}
        >
            {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} color={ink} />}
            <AppText bold centered size={compact ? 'small' : 'body'} color={ink} style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
}

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: keyof Palette;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, color = 'text', style, ...props }: IconButtonProps): ReactNode {
    return (
        <Tappable {...props} aria-label={label} style={[styles.square, style]}>
            <Icon name={icon} size={24} color={color} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: touchSize,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radius.control
    },
    roomy: { minHeight: 52 },
    label: { flexShrink: 1 },
    square: {
        width: touchSize,
        height: touchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control
    }
});
