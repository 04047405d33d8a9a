import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { useAction } from '../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  isFilled?: boolean;
}

export function IconButton({ icon, label, onPress, isFilled }: IconButtonProps): ReactNode {
  const [handlePress] = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      pressedScale={0.92}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        isFilled && 'bg-surface-muted',
      )}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
