import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '../styles/theme';

/** Provides the color tokens to props that take no class, such as those of SVG and icons. */
export function useTheme(): { colors: Palette; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? PALETTES.dark : PALETTES.light, isDark };
}
