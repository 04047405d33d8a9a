import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardBackground } from '../../components/card/CardBackground';
import { ContactlessMark } from '../../components/card/ContactlessMark';

/** The illustration of the empty wallet: two cards without a name or number. */
export function CardPlaceholder(): ReactNode {
  return (
    <View aria-hidden className="my-4 aspect-card w-2/3">
      <View className="absolute inset-0 rotate-[8deg] overflow-hidden rounded-panel">
        <CardBackground card={{ kind: 'personal', funding: 'credit' }} />
      </View>
      <View className="absolute inset-0 -rotate-3 overflow-hidden rounded-panel">
        <CardBackground card={{ kind: 'personal', funding: 'debit' }} />
        <View className="absolute inset-0 justify-center px-5">
          <ContactlessMark size={32} color="on-accent" />
        </View>
      </View>
    </View>
  );
}
