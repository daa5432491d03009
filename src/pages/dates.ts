import { DAY, HOUR, MINUTE } from '@contract/durations';
import type { Language } from '@contract/language';
import { unbroken } from '@contract/text';

const LOCALES: Record<Language, string> = { ar: 'ar-EG-u-nu-latn', en: 'en-GB' };
const UNITS = [
    ['year', 365 * DAY],
    ['month', 30 * DAY],
    ['day', DAY],
    ['hour', HOUR],
    ['minute', MINUTE]
] as const;

function formatter(options: Intl.DateTimeFormatOptions): (time: string, language: Language) => string {
    const inCairo = { ...options, timeZone: 'Africa/Cairo' };
    const formats = {
        ar: new Intl.DateTimeFormat(LOCALES.ar, inCairo),
        en: new Intl.DateTimeFormat(LOCALES.en, inCairo)
    };
    return (time, language) => formats[language].format(new Date(time));
}

export const formatDate = formatter({ dateStyle: 'long' });
export const formatMoment = formatter({
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    hour12: true
});

const ages = {
    ar: new Intl.RelativeTimeFormat(LOCALES.ar, { numeric: 'auto' }),
    en: new Intl.RelativeTimeFormat(LOCALES.en, { numeric: 'auto' })
};

// Intl is slow beside the rest of a card, and there are only a few hundred ages.
const worded = new Map<string, string>();

export function formatAge(time: string, language: Language): string {
    const elapsed = Date.now() - Date.parse(time);
    const [unit, length] = UNITS.find(([, length]) => elapsed >= length) ?? ['second', Infinity];
    const count = Math.floor(elapsed / length);
    const key = `${language} ${count} ${unit}`;
    const words = worded.get(key) ?? unbroken(ages[language].format(-count, unit));
    worded.set(key, words);
    return words;
}
