import type { TextStyle, ViewProps } from 'react-native';
import type { Direction } from '@contract/language';

export function directionProps(direction: Direction): ViewProps & { dir: Direction; lang: string } {
    return { dir: direction, lang: direction === 'rtl' ? 'ar' : 'en', style: { flex: 1 } };
}

/** CSS `start` would follow each text's own script, and leave a Latin name on the left of an Arabic screen. */
export const startAlignment: Record<Direction, TextStyle['textAlign']> = { ltr: 'left', rtl: 'right' };
