import { Appearance } from 'react-native';
import { create } from 'zustand';

// With useColorScheme every text has a listener of its own, and in a browser a render can swallow the change for all.
export const useThemeStore = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));

Appearance.addChangeListener(({ colorScheme }) => useThemeStore.setState({ isDark: colorScheme === 'dark' }));
