import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { CardArt } from './CardArt';

const LAYOUT_WIDTH = 320;

interface ScaledCardArtProps extends ComponentProps<typeof CardArt> {
  width: number;
}

/** Scales the whole card to `width`, so that its text and marks keep their proportions. */
export function ScaledCardArt({ width, ...props }: ScaledCardArtProps): ReactNode {
  return (
    <View className="aspect-card items-center justify-center" style={{ width }}>
      <View
        className="absolute aspect-card"
        style={{ width: LAYOUT_WIDTH, transform: [{ scale: width / LAYOUT_WIDTH }] }}
      >
        <CardArt {...props} />
      </View>
    </View>
  );
}
