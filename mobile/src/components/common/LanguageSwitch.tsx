import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useLanguageStore } from '../../stores/language.store';
import { Chip } from './Chip';

const otherThan = { ar: { language: 'en', name: 'English' }, en: { language: 'ar', name: 'عربي' } } as const;

/** Names the other language in its own script, so that someone who cannot read this one finds it. */
export function LanguageSwitch(): ReactNode {
    const { language, name } = otherThan[useLanguage().language];
    return <Chip label={name} onPress={() => useLanguageStore.setState({ language })} />;
}
