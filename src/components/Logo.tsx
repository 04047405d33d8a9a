import type { ReactNode } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

/** The mark of assets/brand/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.accent} />
      <G fill="none" stroke={colors['on-accent']} strokeLinecap="round">
        <Path strokeWidth={11} d="M34 23V59a14 14 0 0 0 14 14h2M23 41h23" />
        <Path strokeWidth={7} d="M59 31.5a16 16 0 0 1 0 19M69 24.25a28.5 28.5 0 0 1 0 33.5" />
      </G>
    </Svg>
  );
}
