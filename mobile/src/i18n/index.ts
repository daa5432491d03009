// Hermes lacks Intl.PluralRules, which Arabic's six plural forms need.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import { chat } from './chat';
import { common } from './common';
import { feed } from './feed';
import { listings } from './listings';
import { offers } from './offers';

export const resources = {
    en: {
        translation: {
            account: account.en,
            chat: chat.en,
            common: common.en,
            feed: feed.en,
            listings: listings.en,
            offers: offers.en
        }
    },
    ar: {
        translation: {
            account: account.ar,
            chat: chat.ar,
            common: common.ar,
            feed: feed.ar,
            listings: listings.ar,
            offers: offers.ar
        }
    }
};

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: typeof resources.en;
    }
}

export const i18n = createInstance();

// Nothing here is HTML, so escaping would only garble a user's text.
void i18n
    .use(initReactI18next)
    .init({ resources, lng: 'ar', initAsync: false, showSupportNotice: false, interpolation: { escapeValue: false } });
