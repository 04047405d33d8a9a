import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../styles/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: the text beside it names what is pending. */
export function Spinner({ color = 'foreground', size = 'small' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
