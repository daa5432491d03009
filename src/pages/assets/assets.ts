import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { paths } from '../../config/paths';
import { iconStyles } from './icons';
import { packedFormsOf, type PackedForm } from './packing';
import { themeStyles } from './theme-styles';

const STYLE_SHEETS = ['base', 'controls', 'shop', 'customer'];
const FONTS = [
    { family: 'Inter', weight: 400, file: 'inter-regular.woff2' },
    { family: 'Inter', weight: 700, file: 'inter-bold.woff2' },
    { family: 'IBM Plex Sans Arabic', weight: 400, file: 'plex-arabic-regular.woff2' },
    { family: 'IBM Plex Sans Arabic', weight: 700, file: 'plex-arabic-bold.woff2' }
];

interface StaticFile {
    plain: Buffer;
    packed: PackedForm[];
}

/** The site's static files, held in memory under addresses that change with their content. */
export class Assets {
    private readonly urlByName = new Map<string, string>();
    private readonly fileByUrl = new Map<string, StaticFile>();

    constructor() {
        const readPublic = (...path: string[]): Buffer => readFileSync(join(paths.publicFiles, ...path));
        for (const name of readdirSync(paths.siteScripts)) this.add(name, readFileSync(join(paths.siteScripts, name)));
        for (const name of ['logo.svg', 'hero.svg', 'share.png']) this.add(name, readPublic(name));
        const fontFaces = FONTS.map(({ family, weight, file }) => {
            const url = this.add(file, readPublic('fonts', file));
            return `@font-face{font-family:'${family}';font-weight:${weight};font-display:swap;src:url(${url})}`;
        });
        const sheets = STYLE_SHEETS.map((name) => readPublic('styles', `${name}.css`));
        this.add('site.css', Buffer.from([...fontFaces, themeStyles(), iconStyles(), ...sheets].join('\n')));
    }

    urlOf(name: string): string {
        const url = this.urlByName.get(name);
        if (!url) throw new Error(`No static file is named ${name}`);
        return url;
    }

    fileAt(url: string): StaticFile | undefined {
        return this.fileByUrl.get(url);
    }

    private add(name: string, content: Buffer): string {
        const url = `/static/${createHash('sha256').update(content).digest('hex').slice(0, 10)}/${name}`;
        this.urlByName.set(name, url);
        this.fileByUrl.set(url, { plain: content, packed: packedFormsOf(name, content) });
        return url;
    }
}
