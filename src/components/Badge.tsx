import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, TONE_SURFACE_CLASSES, type Tone } from '../styles/theme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  return (
    <View className={clsx('rounded-full px-2.5 py-1', TONE_SURFACE_CLASSES[tone])}>
      <Text variant="captionBold" color={TONE_COLORS[tone]}>
        {label}
      </Text>
    </View>
  );
}
