import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ContactlessMark } from '../../components/card/ContactlessMark';

const RING_PHASES = [0.15, 0.48, 0.81];
const MAX_DIAMETER = 264;
const CENTER_SCALE = 0.44;

function Ring({ cycle, phase }: { cycle: SharedValue<number>; phase: number }): ReactNode {
  const style = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    return {
      opacity: 0.45 * (1 - progress),
      transform: [{ scale: CENTER_SCALE + (1 - CENTER_SCALE) * progress }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View className="flex-1 rounded-full bg-accent" />
    </Animated.View>
  );
}

/** Fills the free height of the screen. With reduced motion, each ring stays at its phase. */
export function PulsingRings(): ReactNode {
  const [diameter, setDiameter] = useState(0);
  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: 2700, easing: Easing.linear }), -1));
  }, [cycle]);
  const centerDiameter = diameter * CENTER_SCALE;

  return (
    <View
      aria-hidden
      className="min-h-16 grow"
      onLayout={({ nativeEvent }) => setDiameter(Math.min(nativeEvent.layout.height, MAX_DIAMETER))}
    >
      <View className="absolute inset-0 items-center justify-center">
        <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
          {RING_PHASES.map((phase) => (
            <Ring key={phase} cycle={cycle} phase={phase} />
          ))}
          <View
            className="items-center justify-center rounded-full bg-accent"
            style={{ width: centerDiameter, height: centerDiameter }}
          >
            <ContactlessMark size={centerDiameter / 2} color="on-accent" />
          </View>
        </View>
      </View>
    </View>
  );
}
