import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { useAction } from '../hooks/useAction';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'bg-border', color: 'foreground' },
  danger: { className: 'bg-danger-surface', color: 'danger' },
  destructive: { className: 'bg-destructive', color: 'on-dark' },
} as const;

const DISABLED_VARIANT = { className: 'bg-surface-muted', color: 'foreground-muted' } as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  pendingLabel?: string;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  pendingLabel = label,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const [handlePress, isPending] = useAction(onPress);
  const { className, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const currentLabel = isPending ? pendingLabel : label;

  return (
    <Touchable
      aria-label={currentLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-[26px] px-5 py-2',
        className,
      )}
    >
      {isPending ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyBold" color={color} className="shrink text-center">
        {currentLabel}
      </Text>
    </Touchable>
  );
}
