import type { Language } from '@contract/language';
import type { PartSummary } from '@contract/records/common';

type Query = Record<string, string | number | boolean | null | undefined>;

/** Adds to a path's query, leaving out what is unset. */
export function withQuery(path: string, query: Query): string {
    const filled = Object.entries(query).filter(([, value]) => value);
    if (filled.length === 0) return path;
    const text = new URLSearchParams(filled.map(([name, value]) => [name, String(value)])).toString();
    return `${path}${path.includes('?') ? '&' : '?'}${text}`;
}

/** A public page's own address in a language. Arabic has the bare one. */
export function inLanguage(path: string, language: Language): string {
    return language === 'ar' ? path : `${path}${path.includes('?') ? '&' : '?'}lang=${language}`;
}

export function askAddress({ brandId, model, year, partName }: Partial<PartSummary>): string {
    return withQuery('/my/requests/new', { brandId, model, year, partName });
}

export function signInAddress(next: string): string {
    return withQuery('/my/sign-in', { next });
}

/** Where to go after signing in: one of the customer's own pages, whatever the link said. */
export function safeNext(next: string | undefined): string {
    return next && /^\/(?:my(?:\/[a-z0-9-]+)+|data-deletion)(?:\?[\x21-\x7e]*)?$/.test(next) ? next : '/my/requests';
}
