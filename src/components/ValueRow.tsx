import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  /** Puts `value` below `label`, even if both fit on one line. */
  isStacked?: boolean;
}

export function ValueRow({ label, value, isStacked = false }: ValueRowProps): ReactNode {
  return (
    <View accessible className="min-h-12 justify-center py-2.5">
      <View
        className={
          isStacked ? 'items-start' : 'flex-row flex-wrap items-center justify-between gap-x-3'
        }
      >
        <Text variant="small" color="foreground-muted" className="shrink">
          {label}
        </Text>
        {typeof value === 'string' ? (
          <Text variant="smallBold" className="shrink">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
