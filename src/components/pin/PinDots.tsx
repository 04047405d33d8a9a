import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PIN_LENGTH } from '../../core/auth/pinPolicy';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];

function PinDot({ isFilled, hasError }: { isFilled: boolean; hasError: boolean }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isFilled ? 1 : 0, { duration: 110 }) }],
  }));
  return (
    <View>
      <View
        className={clsx(
          'absolute inset-0 rounded-full border-2',
          hasError ? 'border-danger' : 'border-foreground-muted',
        )}
      />
      <Animated.View style={fillStyle}>
        <View className="h-3.5 w-3.5 rounded-full bg-foreground" />
      </Animated.View>
    </View>
  );
}

interface PinDotsProps {
  digitCount: number;
  hasError: boolean;
  /** The dots shake each time this increases. */
  rejectionCount: number;
}

export function PinDots({ digitCount, hasError, rejectionCount }: PinDotsProps): ReactNode {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  useEffect(() => {
    if (rejectionCount > 0) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 60 }))),
      );
    }
  }, [offset, rejectionCount]);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', { digitCount, length: PIN_LENGTH })}
        className="flex-row gap-4 py-1"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <PinDot key={index} isFilled={index < digitCount} hasError={hasError} />
        ))}
      </View>
    </Animated.View>
  );
}
