import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '@contract/theme';

export function usePalette(): Palette {
    return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Builds a component's styles once for each theme, and gives the hook that picks between them. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
    const light = build(palettes.light);
    const dark = build(palettes.dark);
    return function useStyles() {
        return usePalette() === palettes.dark ? dark : light;
    };
}
