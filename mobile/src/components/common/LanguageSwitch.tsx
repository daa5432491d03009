import type { ReactNode } from 'react';
import { languages, type Bilingual } from '@contract/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useLanguageStore } from '../../stores/language.store';
import { Chip, ChipRow } from './Chip';

const ownNames: Bilingual = { ar: 'عربي', en: 'English' };

export function LanguageSwitch(): ReactNode {
    const { t, language: current } = useLanguage();
    return (
        <ChipRow role="radiogroup" aria-label={t('account.language')}>
            {languages.map((language) => (
                <Chip
                    key={language}
                    role="radio"
                    label={ownNames[language]}
                    selected={language === current}
                    onPress={() => useLanguageStore.setState({ language })}
                />
            ))}
        </ChipRow>
    );
}
