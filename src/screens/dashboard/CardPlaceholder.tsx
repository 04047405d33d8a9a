import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardBackground } from '../../components/card/CardBackground';
import { ContactlessMark } from '../../components/card/ContactlessMark';

/** The illustration of the empty wallet: a blank card in front of a colored one. */
export function CardPlaceholder(): ReactNode {
  return (
    <View aria-hidden className="my-4 aspect-card w-2/3">
      <View className="absolute inset-0 rotate-[8deg] overflow-hidden rounded-panel">
        <CardBackground card={{ kind: 'personal', funding: 'debit' }} />
      </View>
      <View className="absolute inset-0 -rotate-3 justify-between rounded-panel border border-border bg-surface p-5">
        <View className="h-2.5 w-2/5 rounded-full bg-surface-muted" />
        <ContactlessMark size={28} color="foreground-muted" />
        <View className="h-2.5 w-3/5 rounded-full bg-surface-muted" />
      </View>
    </View>
  );
}
