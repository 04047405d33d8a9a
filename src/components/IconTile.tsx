import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, TONE_SURFACE_CLASSES, type Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { className: 'h-10 w-10 rounded-tile', iconSize: 22 },
  medium: { className: 'h-14 w-14 rounded-panel', iconSize: 30 },
  large: { className: 'h-20 w-20 rounded-3xl', iconSize: 40 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'neutral', size = 'small' }: IconTileProps): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={clsx('items-center justify-center', className, TONE_SURFACE_CLASSES[tone])}>
      <Icon name={icon} size={iconSize} color={TONE_COLORS[tone]} />
    </View>
  );
}
