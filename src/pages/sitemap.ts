import { h, type ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { languages } from '@contract/language';
import { inLanguage } from './addresses';

function xmlDocument(root: string, entries: ComponentChildren): string {
    const tree = h(root, { xmlns: 'http://www.sitemaps.org/schemas/sitemap/0.9' }, entries);
    return `<?xml version="1.0" encoding="UTF-8"?>\n${renderToString(tree)}`;
}

export function renderSitemap(origin: string, pages: { path: string; updatedAt?: string }[]): string {
    const entries = pages.flatMap(({ path, updatedAt }) =>
        languages.map((language) =>
            h(
                'url',
                null,
                h('loc', null, origin + inLanguage(path, language)),
                updatedAt && h('lastmod', null, updatedAt)
            )
        )
    );
    return xmlDocument('urlset', entries);
}

export function renderSitemapIndex(origin: string, files: number): string {
    const entries = Array.from({ length: files }, (_, index) =>
        h('sitemap', null, h('loc', null, `${origin}/sitemap-${index + 1}.xml`))
    );
    return xmlDocument('sitemapindex', entries);
}
