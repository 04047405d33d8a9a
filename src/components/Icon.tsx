import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../styles/theme';
import { FaceIcon } from './FaceIcon';

export type IconName = MaterialDesignIconsIconName | 'face';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the label belongs to the control or text beside it. */
export function Icon({ name, size = 24, color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme();
  if (name === 'face') {
    return <FaceIcon size={size} color={colors[color]} />;
  }
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
