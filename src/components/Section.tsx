import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
  footnote?: string;
}

export function Section({ title, children, footnote }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5 pb-2">
      <Text role="heading" variant="smallBold" color="foreground-muted">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="foreground-muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
