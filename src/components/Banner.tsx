import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONE_COLORS, TONE_SURFACE_CLASSES, type Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** False if the parent announces `message`. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  isAnnounced = true,
}: BannerProps): ReactNode {
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      accessible
      role="alert"
      className={clsx(
        'flex-row items-center gap-3 rounded-panel px-4 py-3.5',
        TONE_SURFACE_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={20} color={TONE_COLORS[tone]} />
      <Text variant="smallBold" color={TONE_COLORS[tone]} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
