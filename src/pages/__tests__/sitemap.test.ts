import { renderSitemapIndex } from '../sitemap';

const filesIn = (xml) => xml.match(/(?<=<loc>)[^<]+/g);

test('the sitemap index follows the origin and the number of files from one call to the next', () => {
    expect(filesIn(renderSitemapIndex('https://a.example', 2))).toHaveLength(2);
    expect(filesIn(renderSitemapIndex('https://a.example', 3)).at(-1)).toBe('https://a.example/sitemap-3.xml');
    expect(filesIn(renderSitemapIndex('https://b&<.example', 3))[0]).toBe('https://b&amp;&lt;.example/sitemap-1.xml');
});
