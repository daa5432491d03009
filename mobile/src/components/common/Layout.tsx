import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '@contract/theme';

interface GroupProps extends ViewProps {
    gap?: keyof typeof space;
    /** Takes the room that is left, and lets long text inside it shrink. */
    grow?: boolean;
}

/** Rows wrap rather than scroll, since a horizontal list ignores the app's direction. */
export function Row({ gap = 'sm', grow, wrap, style, ...props }: GroupProps & { wrap?: boolean }): ReactNode {
    const row = {
        flexDirection: 'row',
        alignItems: 'center',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        gap: space[gap]
    } as const;
    return <View {...props} style={[row, grow && { flex: 1 }, style]} />;
}

export function Column({ gap, grow, style, ...props }: GroupProps): ReactNode {
    return <View {...props} style={[gap && { gap: space[gap] }, grow && { flex: 1 }, style]} />;
}
