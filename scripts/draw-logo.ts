// Rewrites the logo, the link preview, the app's icons and its splash picture: run `npx tsx scripts/draw-logo.ts`.
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { palettes } from '../contract/theme';

const { brand, gold, onBrand } = palettes.light;
const TEETH = 10;

function gearPath(): string {
    const point = (turn: number, reach: number): string => {
        const angle = (turn / TEETH) * 2 * Math.PI;
        return `${(reach * Math.sin(angle)).toFixed(1)} ${(-reach * Math.cos(angle)).toFixed(1)}`;
    };
    const teeth = Array.from({ length: TEETH }, (_, at) => [
        point(at + 0.22, 35),
        point(at + 0.33, 45),
        point(at + 0.67, 45),
        point(at + 0.78, 35)
    ]);
    return `M${teeth.flat().join('L')}ZM0 -16a16 16 0 1 0 0 32a16 16 0 1 0 0 -32Z`;
}

/** A gear cut in two, as the cars are. `scale` leaves the margin that each use needs. */
function logo(scale: number, ground = '', colours = [gold, onBrand]): string {
    const halves = [-1, 1].map(
        (side, at) =>
            `<clipPath id="h${at}"><rect x="${side < 0 ? -50 : 0}" y="-50" width="50" height="100"/></clipPath>` +
            `<path transform="translate(${side * 3} ${side * 4})" clip-path="url(#h${at})" fill="${colours[at]}" fill-rule="evenodd" d="${gearPath()}"/>`
    );
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${ground}<g transform="scale(${scale})">${halves.join('')}</g></svg>\n`;
}

const tile = (rounding: number): string =>
    `<rect x="-50" y="-50" width="100" height="100" rx="${rounding}" fill="${brand}"/>`;

const pictures: [name: string, svg: string, pixels: number][] = [
    ['logo', logo(1), 288],
    ['icon', logo(0.7, tile(0)), 1024],
    ['adaptive-icon', logo(0.5), 1024],
    ['notification-icon', logo(0.9, '', [onBrand, onBrand]), 96],
    ['favicon', logo(0.76, tile(22)), 48]
];

writeFileSync('public/logo.svg', logo(0.72, tile(22)));
void sharp(Buffer.from(logo(0.5, tile(0))), { density: 800 })
    .resize(1200, 630, { fit: 'contain', background: brand })
    .png({ palette: true })
    .toFile('public/share.png');
for (const [name, svg, pixels] of pictures) {
    void sharp(Buffer.from(svg), { density: 800 })
        .resize(pixels)
        .png({ palette: true })
        .toFile(`mobile/assets/${name}.png`);
}
