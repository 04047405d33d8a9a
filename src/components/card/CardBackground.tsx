import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { getCardDesign, type CardProduct } from '../../styles/cardDesigns';

const RING_RADII = [42, 82, 122, 162, 202];

/** Fills its parent, which clips the corners. */
export function CardBackground({ card }: { card: CardProduct }): ReactNode {
  const gradientId = useId();
  const { gradient, ringOpacity } = getCardDesign(card);
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 317 200" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={317} height={200} fill={`url(#${gradientId})`} />
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={314}
            cy={100}
            r={radius}
            fill="none"
            stroke="white"
            strokeWidth={20}
            strokeOpacity={ringOpacity * (1 - index / RING_RADII.length)}
          />
        ))}
      </Svg>
    </View>
  );
}
