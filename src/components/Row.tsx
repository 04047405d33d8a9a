import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useLayout } from '../hooks/useLayout';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Text at the end of the row. With large text or `isStacked` it is below the title. */
  detail?: ReactNode;
  isStacked?: boolean;
  /** An icon or control of fixed size at the end of the row. */
  trailing?: ReactNode;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  detail,
  isStacked = false,
  trailing,
}: RowProps): ReactNode {
  const isColumn = useLayout().hasLargeText || isStacked;
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-3">
      {leading}
      <View className={clsx('flex-1 gap-2', isColumn ? 'items-start' : 'flex-row items-center')}>
        <View className={clsx('gap-0.5', isColumn ? 'self-stretch' : 'flex-1')}>
          <Text variant="smallBold" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="foreground-muted">
              {subtitle}
            </Text>
          )}
        </View>
        {detail}
      </View>
      {trailing}
    </View>
  );
}

export interface PressableRowProps extends RowProps {
  onPress: () => unknown;
  /** The accessible name. Defaults to `title`, with `subtitle` as the hint. */
  label?: string;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function PressableRow({
  onPress,
  label,
  role = 'button',
  isChecked,
  isDisabled,
  ...rowProps
}: PressableRowProps): ReactNode {
  const [handlePress] = useAction(onPress);
  return (
    <Touchable
      role={role}
      aria-label={label ?? rowProps.title}
      accessibilityHint={label === undefined ? rowProps.subtitle : undefined}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <Row {...rowProps} />
    </Touchable>
  );
}
