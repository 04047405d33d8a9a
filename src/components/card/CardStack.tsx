import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScaledCardArt } from './ScaledCardArt';

/** A decorative illustration of two overlapping cards. */
export function CardStack({ cardWidth }: { cardWidth: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="my-3 self-center"
      style={{ width: cardWidth * 1.1, height: cardWidth }}
    >
      <View className="absolute right-0 top-0 rotate-6">
        <ScaledCardArt width={cardWidth} card={{ kind: 'business', funding: 'debit' }} />
      </View>
      <View className="absolute bottom-0 left-0 -rotate-6">
        <ScaledCardArt
          width={cardWidth}
          card={{ kind: 'personal', funding: 'debit', network: 'visa' }}
        />
      </View>
    </View>
  );
}
