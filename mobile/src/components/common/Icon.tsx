import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Palette } from '@contract/theme';
import glyphs from '../../../assets/fonts/icons.json';
import { usePalette } from '../../hooks/useTheme';
import { useLanguageStore } from '../../stores/language.store';

/** The Ionicons that the app uses. To add one, name it in the code and run scripts/cut-fonts.ts. */
export type IconName = keyof typeof glyphs;

interface IconProps {
    name: IconName;
    size?: number;
    color?: keyof Palette;
}

const POINTS_ALONG_THE_TEXT = /^(?:(?:arrow|chevron)-(?:back|forward|undo)|send|log-out)/;

export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
    const isMirrored = useLanguageStore(({ language }) => language === 'ar') && POINTS_ALONG_THE_TEXT.test(name);
    const style = {
        fontFamily: 'icons',
        fontSize: size,
        lineHeight: size,
        color: usePalette()[color],
        transform: [{ scaleX: isMirrored ? -1 : 1 }]
    };
    return (
        <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
            {String.fromCodePoint(glyphs[name])}
        </Text>
    );
}
