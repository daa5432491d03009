import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@contract/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Tappable } from './Tappable';

/** A card that holds buttons takes no `onPress`: screen readers cannot reach a button inside a button. */
export function Card({ style, onPress, ...props }: ViewProps & { onPress?: () => void }): ReactNode {
    const look = [useStyles().card, style];
    return onPress ? <Tappable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        card: {
            gap: space.sm,
            padding: space.md,
            borderRadius: radius.card,
            borderWidth: 1,
            borderColor: palette.border,
            backgroundColor: palette.surface,
            overflow: 'hidden'
        }
    })
);
