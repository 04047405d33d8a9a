import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Scales and fades its children in when it mounts. */
export function ScaleIn({ children }: { children: ReactNode }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 350, dampingRatio: 0.6 }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
