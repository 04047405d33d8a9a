import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

const FRAME =
  'M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2';
const FACE = 'M9 9v1.5M15 9v1.5M8.5 14.5a4.5 4.5 0 0 0 7 0';

/** The symbol of face unlock, which the icon font has only as a cartoon. */
export function FaceIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={FRAME + FACE} fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" />
    </Svg>
  );
}
