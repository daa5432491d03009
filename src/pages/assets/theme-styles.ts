import { palettes, radius, space, touchSize, typeSize } from '@contract/theme';

function variables<Value>(prefix: string, tokens: Record<string, Value>, print: (value: Value) => string): string {
    return Object.entries(tokens)
        .map(([name, value]) => `--${prefix}${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${print(value)};`)
        .join('');
}

const pixels = (size: number): string => `${size}px`;

/** The shared theme as CSS variables. Type is in rem, so that it follows the reader's text size. */
export function themeStyles(): string {
    const sizes = [
        variables('space-', space, pixels),
        variables('radius-', radius, pixels),
        variables('type-', typeSize, (size) => `${size / 16}rem`),
        variables('', { touch: touchSize }, pixels)
    ].join('');
    return `:root{${sizes}${variables('', palettes.light, String)}}
@media (prefers-color-scheme:dark){:root{${variables('', palettes.dark, String)}}}`;
}
