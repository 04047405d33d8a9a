import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <View accessible className="min-h-12 justify-center py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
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
