import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { joinLastWords } from '../i18n/lineBreaks';
import type { Tone } from '../styles/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScaleIn } from './ScaleIn';
import { Text } from './Text';

export function StatusIcon({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <ScaleIn key={icon}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 'medium' : 'large'} />
    </ScaleIn>
  );
}

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  body: string;
  children?: ReactNode;
}

/** An empty, error, progress or success state, centered in the free space of a screen. */
export function StatusMessage({
  illustration,
  title,
  body,
  children,
}: StatusMessageProps): ReactNode {
  const { isCompact, hasLargeText } = useLayout();
  useAnnouncement(title);
  return (
    <View className={clsx('grow justify-center', isCompact ? 'gap-4 pt-2' : 'gap-6 py-6')}>
      <View className="items-center">{illustration}</View>
      <View className={clsx('gap-2', !hasLargeText && 'px-4')}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} className="text-center">
          {hasLargeText ? title : joinLastWords(title)}
        </Text>
        <Text
          variant={isCompact ? 'small' : 'body'}
          color="foreground-muted"
          className="text-center"
        >
          {hasLargeText ? body : joinLastWords(body)}
        </Text>
      </View>
      {children}
    </View>
  );
}
