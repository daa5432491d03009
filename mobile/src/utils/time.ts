import { DAY, HOUR, MINUTE } from '@contract/durations';
import { i18n } from '../i18n';

function span(milliseconds: number): string {
    if (milliseconds >= DAY) return i18n.t('common.days', { count: Math.floor(milliseconds / DAY) });
    if (milliseconds >= HOUR) return i18n.t('common.hours', { count: Math.floor(milliseconds / HOUR) });
    return i18n.t('common.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE)) });
}

// Hermes lacks Intl.RelativeTimeFormat, so these are worded through the translations.
export function formatAge(time: string | number, now: number): string {
    const age = now - new Date(time).getTime();
    return age < MINUTE ? i18n.t('common.justNow') : i18n.t('common.ago', { span: span(age) });
}

export function formatTimeLeft(time: string, now: number): string {
    return i18n.t('common.timeLeft', { span: span(Date.parse(time) - now) });
}

/** The hour, with the day and month before it unless it is today. */
export function formatMoment(time: string | number, now: number): string {
    const date = new Date(time);
    const clock = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')}`;
    const hour = i18n.t(date.getHours() < 12 ? 'common.morning' : 'common.evening', { clock });
    if (date.toDateString() === new Date(now).toDateString()) return hour;
    return `${date.getDate()} ${i18n.t('common.months').split(' ')[date.getMonth()]} ${hour}`;
}
