import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLayout } from '../hooks/useLayout';
import { PressableRow, type PressableRowProps } from './Row';

const THUMB_OFFSET = 20;

export function SwitchRow({
  isChecked,
  leading,
  ...props
}: Omit<PressableRowProps, 'role' | 'trailing'>): ReactNode {
  const { hasLargeText } = useLayout();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));
  const indicator = (
    <View
      className={clsx(
        'w-12 items-start rounded-full p-[3px]',
        isChecked ? 'bg-accent' : 'bg-border',
        props.isDisabled ? 'opacity-40' : 'opacity-100',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'h-[22px] w-[22px] rounded-full',
            isChecked ? 'bg-on-accent' : 'bg-foreground-muted',
          )}
        />
      </Animated.View>
    </View>
  );
  return (
    <PressableRow
      role="switch"
      isChecked={isChecked}
      leading={!hasLargeText && leading}
      trailing={indicator}
      {...props}
    />
  );
}
