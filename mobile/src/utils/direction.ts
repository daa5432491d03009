import type { TextStyle, ViewProps } from 'react-native';
import type { Direction } from '@contract/language';

/** Set on a root view rather than through I18nManager, which needs a restart. */
export function directionProps(direction: Direction): ViewProps {
    return { style: { flex: 1, direction } };
}

/** React Native mirrors a Text's `left` inside a right-to-left view, so it always means the start. */
export const startAlignment: Record<Direction, TextStyle['textAlign']> = { ltr: 'left', rtl: 'left' };
