import { parse } from 'cookie';
import type { Request, Response } from 'express';
import { DAY } from '@contract/durations';
import { languages, type Language } from '@contract/language';

const COOKIE = 'lang';
const KEPT_MS = 365 * DAY;

/** Arabic, unless `?lang=` asks for another now or did so before. */
export function chooseLanguage(request: Request, response: Response): Language {
    const remembered = parse(request.headers.cookie ?? '')[COOKIE];
    const asked = [request.query.lang].flat().at(-1);
    const language =
        languages.find((known) => known === asked) ?? languages.find((known) => known === remembered) ?? 'ar';
    if (asked === language && remembered !== language)
        response.cookie(COOKIE, language, { maxAge: KEPT_MS, secure: true, httpOnly: true, sameSite: 'lax' });
    return language;
}
