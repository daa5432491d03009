import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { directionOf, type Direction, type Language } from '@contract/language';
import { useLanguageStore } from '../stores/language.store';

export function useLanguage(): { t: TFunction; language: Language; direction: Direction } {
    const { t } = useTranslation();
    const language = useLanguageStore((state) => state.language);
    return { t, language, direction: directionOf(language) };
}
