function circle(x: number, y: number, radius: number): string {
    return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;
}

/** Outlines on a 24-unit square. */
const icons = {
    search: `${circle(11, 11, 7)}M16 16l5 5`,
    pin: `M12 21c-4-4-7-7-7-11a7 7 0 0 1 14 0c0 4-3 7-7 11z${circle(12, 10, 2.5)}`,
    person: `${circle(12, 8, 4)}M4 21c1-8 15-8 16 0`,
    chat: 'M6 4h12q3 0 3 3v7q0 3-3 3h-6l-5 4v-4H6q-3 0-3-3V7q0-3 3-3z',
    tag: 'M3 3h8l10 10-8 8L3 11zM7.5 7.5h.1',
    shield: 'M12 3l8 3c0 7-2 12-8 15-6-3-8-8-8-15zM9 12l2 2 4-4',
    check: 'M5 13l4 4L19 7',
    ticks: 'M2 13l4 4L16 7M12 17L22 7',
    clock: `${circle(12, 12, 9)}M12 7v5l3 2`,
    alert: `${circle(12, 12, 9)}M12 7v6M12 16.5v.1`,
    plus: 'M12 5v14M5 12h14',
    back: 'M15 5l-7 7 7 7',
    send: 'M4 4l17 8-17 8 3-8zM7 12h6',
    filter: 'M4 7h16M7 12h10M10 17h4',
    phone: 'M5 3h4l2 5-3 2q2 4 6 6l2-3 5 2v4q0 2-2 2C10 20 4 14 3 5q0-2 2-2z',
    request: 'M7 3h10q2 0 2 2v14q0 2-2 2H7q-2 0-2-2V5q0-2 2-2zM9 8h6M9 12h6M9 16h3',
    shop: 'M3 10l2-6h14l2 6zM5 10v10h14V10M10 20v-6h4v6'
};

/** Stand-ins for a missing photo, on a 64-unit square. */
const drawings = {
    mirror: 'M8 28q1-11 14-12l20-1q9 0 9 9v8q0 7-8 7H16q-9 0-8-11zM21 31l8-9M29 32l5-6M38 39q1 8 12 8h4M54 38h5v15h-5z',
    lamp: `M5 42q3-20 26-23l27-3-5 21q-2 8-11 8H8zM12 40h6${circle(28, 33, 7)}${circle(28, 33, 2.5)}${circle(44, 29, 5)}`,
    door: 'M10 30L28 10h22q4 0 4 4v28q-8 3-9 12H14q-4 0-4-4zM18 29l12-14h19v14zM40 36h8M10 45h30',
    engine: 'M24 14h16M32 14v7M18 21h24l5 7h5v-3h7v22h-7v-4h-5l-5 7H24l-6-7h-7V27h7zM5 26v18M5 35h6M26 29v12M32 29v12M38 29v12',
    gearbox: `${circle(14, 14, 5)}${circle(32, 14, 5)}${circle(50, 14, 5)}${circle(14, 50, 5)}${circle(32, 50, 5)}M14 19v26M32 19v26M50 19v13H14`,
    bumper: 'M4 22l10 5h36l10-5v16q0 7-7 7H11q-7 0-7-7zM21 45l3-11h16l3 11M24 39h16M10 36h5M49 36h5',
    panel: 'M19 14h26q8 12 12 31-25 10-50 0 4-19 12-31zM25 20l-4 23M39 20l4 23M30 44h4',
    wheel: `${circle(32, 32, 25)}${circle(32, 32, 17)}${circle(32, 32, 4)}M32 28V15M36 31l12-4M34 35l8 11M30 35l-8 11M28 31l-12-4`,
    radiator: 'M12 16h40v34H12zM7 20h5v26H7zM52 20h5v26h-5zM20 22v22M28 22v22M36 22v22M44 22v22M18 16v-5h7v5',
    spring: `${circle(32, 8, 4)}${circle(32, 56, 4)}M32 12v5M32 47v5M20 17h24M20 47h24M22 25l20-4M22 31l20-4M22 37l20-4M22 43l20-4`,
    dynamo: `${circle(32, 34, 20)}M34 22l-9 14h7l-2 10 9-14h-7zM22 17l-4-8h9l3 5M50 42l7 5-6 6-6-4`,
    gear: `M28 7h8l1 7 5 2 6-4 5 5-4 6 2 5h6v8l-6 1-2 5 4 6-5 5-6-4-5 2-1 6h-8l-1-6-5-2-6 4-5-5 4-6-2-5-6-1v-8h6l2-5-4-6 5-5 6 4 5-2z${circle(32, 32, 9)}`
};

export type Icon = keyof typeof icons;
export type Drawing = keyof typeof drawings;

function rules(outlines: Record<string, string>, side: number): string[] {
    return Object.entries(outlines).map(([name, outline]) => {
        const pen = "fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'";
        const svg = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 ${side} ${side}'><path ${pen} d='${outline}'/></svg>`;
        return `[data-icon=${name}]{--icon:url("data:image/svg+xml,${svg}")}`;
    });
}

export function iconStyles(): string {
    return [...rules(icons, 24), ...rules(drawings, 64)].join('\n');
}
