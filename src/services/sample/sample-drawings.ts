import sharp from 'sharp';

const repeated = (count: number, shape: (place: number) => string): string =>
    Array.from({ length: count }, (_, place) => shape(place)).join('');
const lens = (x: number, y: number, r: number): string =>
    `<circle cx="${x}" cy="${y}" r="${r}" fill="url(#metal)"/><circle cx="${x}" cy="${y}" r="${r * 0.6}" fill="url(#glass)"/>`;

const shapes = {
    mirror: `<path d="M520 370l110 40v-70l50 20v120H600l-140-70z" fill="#2b3036"/>
        <path d="M140 250q10-90 150-95 220-5 270 85 25 60 0 150-200 40-350 5-75-30-70-145z" fill="#2b3036"/>
        <path d="M168 255q8-70 125-73 200-4 242 70 19 48 3 116-185 33-318 1-56-24-52-114z" fill="url(#glass)"/>`,
    headlight: `<path d="M100 400q20-150 170-185 220-45 430-35-10 150-110 215-230 50-490 5z" fill="#2b3036"/>
        <path d="M130 380q25-115 146-142 195-40 394-33-16 115-90 168-210 43-450 7z" fill="url(#metal)"/>
        ${lens(290, 320, 62)}${lens(450, 300, 70)}<path d="M565 232l80-4q-16 72-62 116z" fill="#f0a030"/>`,
    radiator: `<rect x="150" y="160" width="500" height="290" fill="url(#metal)"/>
        ${repeated(40, (place) => `<path d="M${160 + place * 12.3} 165v280" stroke="#59626b" stroke-width="3"/>`)}
        <path d="M135 130h530v48H135zM135 432h530v48H135zM380 102h44v30h-44zM200 108h34v24h-34z" fill="#2b3036"/>`,
    door: `<path d="M170 280L330 95h290l20 190-10 215H190q-28-110-20-220z" fill="url(#metal)" stroke="#59626b" stroke-width="4"/>
        <path d="M212 272l130-152h256l15 152z" fill="url(#glass)" stroke="#2b3036" stroke-width="8"/>
        <path d="M515 315h85v18h-85zM176 415h457v12H178z" fill="#2b3036"/>`,
    wheel: `<circle cx="400" cy="295" r="190" fill="#2b3036" stroke="url(#metal)" stroke-width="28"/>
        ${repeated(10, (place) => `<path d="M384 290l7-178h18l7 178z" fill="url(#metal)" transform="rotate(${place * 36} 400 295)"/>`)}
        <circle cx="400" cy="295" r="55" fill="url(#metal)"/><circle cx="400" cy="295" r="20" fill="#2b3036"/>`
};

export type Drawing = keyof typeof shapes;

const BACKDROPS = ['#ece7df', '#e3e8ec', '#e6e9e2', '#ebe4e2'];

/** Each shop photographs against its own wall. */
export function draw(drawing: Drawing, shop: number): Promise<Buffer> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
        <linearGradient id="metal" x2="1" y2="1"><stop stop-color="#f4f6f8"/><stop offset="1" stop-color="#8d979f"/></linearGradient>
        <linearGradient id="glass" x2="1" y2="1"><stop stop-color="#e4f3fb"/><stop offset="1" stop-color="#6f9db8"/></linearGradient>
        <rect width="800" height="600" fill="${BACKDROPS[shop % BACKDROPS.length]}"/>
        <ellipse cx="400" cy="520" rx="270" ry="18" opacity=".1"/>${shapes[drawing]}</svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
