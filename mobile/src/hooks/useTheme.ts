import { palettes, type Palette } from '@contract/theme';
import { useThemeStore } from '../stores/theme.store';

export function usePalette(): Palette {
    return useThemeStore(({ isDark }) => (isDark ? palettes.dark : palettes.light));
}

/** Builds a component's styles once for each theme, and gives the hook that picks between them. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
    const light = build(palettes.light);
    const dark = build(palettes.dark);
    return function useStyles() {
        return usePalette() === palettes.dark ? dark : light;
    };
}
