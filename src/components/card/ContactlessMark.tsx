import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';

export function ContactlessMark({ size, color }: { size: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28">
      <Path
        d="M4 10.5a7 7 0 0 1 0 7M9.2 8a12 12 0 0 1 0 12M14.4 5.5a17 17 0 0 1 0 17M19.6 3a22 22 0 0 1 0 22"
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
