// Rewrites the fonts in mobile/assets and public, cut down to the letters and icons in use: run `npx tsx scripts/cut-fonts.ts`.
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

function characters(...ranges: [first: number, last: number][]): string {
    return ranges
        .flatMap(([first, last]) =>
            Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at))
        )
        .join('');
}

const latin = characters([0x20, 0x7e], [0xa0, 0xff], [0x2010, 0x2027]);
const arabic = characters([0x60c, 0x66d], [0x67e, 0x67e], [0x686, 0x686], [0x6a4, 0x6a4], [0x200c, 0x200f]);

const families = [
    { name: 'inter', source: 'inter', prefix: 'Inter', text: latin },
    { name: 'plex-arabic', source: 'ibm-plex-sans-arabic', prefix: 'IBMPlexSansArabic', text: latin + arabic }
];

async function cutTextFonts(): Promise<void> {
    for (const { name, source, prefix, text } of families) {
        const folder = `node_modules/@expo-google-fonts/${source}`;
        for (const [weight, style] of Object.entries({ regular: '400Regular', bold: '700Bold' })) {
            const font = readFileSync(`${folder}/${style}/${prefix}_${style}.ttf`);
            writeFileSync(
                `mobile/assets/fonts/${name}-${weight}.ttf`,
                await subsetFont(font, text, { targetFormat: 'sfnt' })
            );
            writeFileSync(
                `public/fonts/${name}-${weight}.woff2`,
                await subsetFont(font, text, { targetFormat: 'woff2' })
            );
        }
        copyFileSync(`${folder}/LICENSE_FONT`, `public/fonts/${name}-licence.txt`);
    }
}

/** Keeps each icon whose name stands in quotes anywhere in the app. The type checker finds one that is missing. */
async function cutIcons(): Promise<void> {
    const source = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
    const files = readdirSync('mobile/src', { recursive: true, encoding: 'utf8' }).filter(
        (file) => /\.tsx?$/.test(file) && !/__tests__|i18n/.test(file)
    );
    const code = files.map((file) => readFileSync(`mobile/src/${file}`, 'utf8')).join('');
    const quoted = new Set(code.match(/(?<=['"])[a-z-]+(?=['"])/g));
    const glyphs = JSON.parse(readFileSync(`${source}/glyphmaps/Ionicons.json`, 'utf8')) as Record<string, number>;
    const used = Object.entries(glyphs).filter(([name]) => quoted.has(name));
    const text = String.fromCodePoint(...used.map(([, point]) => point));
    writeFileSync('mobile/assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 4)}\n`);
    writeFileSync(
        'mobile/assets/fonts/icons.ttf',
        await subsetFont(readFileSync(`${source}/Fonts/Ionicons.ttf`), text, { targetFormat: 'sfnt' })
    );
}

void Promise.all([cutTextFonts(), cutIcons()]);
