import type { ReactNode } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

import type { CardNetwork } from '../../core/payment/types';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';

export function NetworkMark({
  network,
  color,
}: {
  network: CardNetwork;
  color: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  if (network === 'mastercard') {
    return (
      <Svg width={48} height={30} viewBox="0 0 48 30">
        <Circle cx={15} cy={15} r={15} fill="#EB001B" />
        <Circle cx={33} cy={15} r={15} fill="#F79E1B" />
        <Path d="M24 3a15 15 0 0 1 0 24a15 15 0 0 1 0-24z" fill="#FF5F00" />
      </Svg>
    );
  }
  return (
    <Svg width={59} height={30} viewBox="-4 -5 59 30">
      <G transform="skewX(-12)">
        <Path
          fill={colors[color]}
          fillRule="evenodd"
          d="M0 1h5.2l3.6 12.4L12.6 1h5L11.4 19H6.2zM19.4 1H24v18h-4.6zM46.6 1H52l6.4 18h-4.9l-1-3.2h-6.4l-1 3.2h-4.9zM49.3 5.9l-2 6.3h4z"
        />
        <Path
          fill="none"
          stroke={colors[color]}
          strokeWidth={4.2}
          d="M38.6 4.2C37.2 3.3 35.4 2.8 33.6 2.8c-2.9 0-4.9 1.3-4.9 3.3 0 4.6 8.6 2.9 8.6 7.7 0 2.1-2.1 3.4-5.2 3.4-2.1 0-4.1-0.6-5.7-1.6"
        />
      </G>
    </Svg>
  );
}
