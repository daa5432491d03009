import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@contract/language';
import { i18n } from '../i18n';

export const useLanguageStore = create<{ language: Language }>()(
    persist((): { language: Language } => ({ language: getLocales()[0]?.languageCode === 'en' ? 'en' : 'ar' }), {
        name: 'language',
        storage: createJSONStorage(() => AsyncStorage)
    })
);

void i18n.changeLanguage(useLanguageStore.getState().language);
useLanguageStore.subscribe(({ language }) => void i18n.changeLanguage(language));
