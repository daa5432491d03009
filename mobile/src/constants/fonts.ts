import type { Language } from '@contract/language';
import icons from '../../assets/fonts/icons.ttf';
import interBold from '../../assets/fonts/inter-bold.ttf';
import interRegular from '../../assets/fonts/inter-regular.ttf';
import plexBold from '../../assets/fonts/plex-arabic-bold.ttf';
import plexRegular from '../../assets/fonts/plex-arabic-regular.ttf';

export const fontFiles = { icons, interRegular, interBold, plexRegular, plexBold };

const ARABIC_LETTER = /[\u0600-\u06ff]/;

/** Inter has no Arabic, so Arabic text takes Plex in the English app too. */
export function fontFor(language: Language, bold: boolean, text: unknown): keyof typeof fontFiles {
    if (language === 'ar' || (typeof text === 'string' && ARABIC_LETTER.test(text)))
        return bold ? 'plexBold' : 'plexRegular';
    return bold ? 'interBold' : 'interRegular';
}
