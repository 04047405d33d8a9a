import type { ReactNode } from 'react';

import { TONE_COLORS, type Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableRow, type PressableRowProps } from './Row';

interface LinkRowProps extends Pick<PressableRowProps, 'title' | 'subtitle' | 'onPress'> {
  icon: IconName;
  tone?: Tone;
}

export function LinkRow({ icon, tone = 'neutral', ...props }: LinkRowProps): ReactNode {
  return (
    <PressableRow
      titleColor={TONE_COLORS[tone]}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Icon name="chevron-right" size={20} color="foreground-muted" />}
      {...props}
    />
  );
}
