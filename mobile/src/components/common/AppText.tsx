import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { directionOf } from '@contract/language';
import { typeSize, type Palette } from '@contract/theme';
import { fontFor } from '../../constants/fonts';
import { usePalette } from '../../hooks/useTheme';
import { useLanguageStore } from '../../stores/language.store';
import { startAlignment } from '../../utils/direction';

export interface AppTextProps extends TextProps {
    size?: keyof typeof typeSize;
    color?: keyof Palette;
    bold?: boolean;
    centered?: boolean;
}

// Arabic's dots and descenders need more room than Latin letters.
const LINE_HEIGHT = 1.5;
// Shortened text is clipped to its box, which would take the dots from under a final ي.
const ROOM_FOR_DOTS = { paddingBottom: 3, marginBottom: -3 };

/** The only text component: it picks the font for the script and aligns to the reading direction. */
export function AppText({
    size = 'body',
    color = 'text',
    bold = false,
    centered,
    style,
    ...props
}: AppTextProps): ReactNode {
    const language = useLanguageStore((state) => state.language);
    const look = {
        color: usePalette()[color],
        fontFamily: fontFor(language, bold, props.children),
        fontSize: typeSize[size],
        lineHeight: Math.round(typeSize[size] * LINE_HEIGHT),
        textAlign: centered ? 'center' : startAlignment[directionOf(language)]
    } as const;
    return <Text {...props} style={[look, props.numberOfLines !== undefined && ROOM_FOR_DOTS, style]} />;
}
