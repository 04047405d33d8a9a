import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  onPress: () => void;
  pressedScale?: number;
}

/** A Pressable with press feedback. */
export function Touchable({ onPress, pressedScale = 0.98, ...props }: TouchableProps): ReactNode {
  const progress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.3 * progress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * progress.get() }],
  }));

  // NativeWind merges `className` into `style`, so an animated style gets a view of its own.
  return (
    <Animated.View style={feedbackStyle}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        onPressIn={() => progress.set(withTiming(1, { duration: 60 }))}
        onPressOut={() => progress.set(withTiming(0, { duration: 180 }))}
        {...props}
      />
    </Animated.View>
  );
}
