import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';

export type GlyphName = keyof typeof glyphMap;

export function Glyph({ name }: { name: GlyphName }): ReactNode {
  return (
    <span className="glyph" aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
