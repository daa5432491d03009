import { Fragment, h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { languages } from '@contract/language';
import { inLanguage } from './addresses';

// Of all that goes into these files, only the origin can come from a caller.
const escaped = (origin: string): string => renderToString(h(Fragment, null, origin));

function xmlDocument(root: string, entries: string[]): string {
    const namespace = 'http://www.sitemaps.org/schemas/sitemap/0.9';
    return `<?xml version="1.0" encoding="UTF-8"?>\n<${root} xmlns="${namespace}">${entries.join('')}</${root}>`;
}

export function renderSitemap(origin: string, pages: { path: string; updatedAt?: string }[]): string {
    const site = escaped(origin);
    const entries = pages.flatMap(({ path, updatedAt }) => {
        const changed = updatedAt ? `<lastmod>${updatedAt}</lastmod>` : '';
        return languages.map((language) => `<url><loc>${site}${inLanguage(path, language)}</loc>${changed}</url>`);
    });
    return xmlDocument('urlset', entries);
}

// The index names no listing, so it stays the same until the number of files changes.
let lastIndex = { origin: '', files: 0, xml: '' };

export function renderSitemapIndex(origin: string, files: number): string {
    if (origin === lastIndex.origin && files === lastIndex.files) return lastIndex.xml;
    const site = escaped(origin);
    const entries = Array.from(
        { length: files },
        (_, at) => `<sitemap><loc>${site}/sitemap-${at + 1}.xml</loc></sitemap>`
    );
    lastIndex = { origin, files, xml: xmlDocument('sitemapindex', entries) };
    return lastIndex.xml;
}
