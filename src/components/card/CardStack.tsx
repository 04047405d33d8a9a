import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { CardArt } from './CardArt';

/** A decorative illustration of two overlapping cards. */
export function CardStack(): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View
      aria-hidden
      className={clsx('self-center', isCompact ? 'h-[184px] w-[216px]' : 'h-[290px] w-[316px]')}
    >
      <View className="absolute right-0 top-[5%] w-[90%] rotate-6">
        <CardArt card={{ kind: 'business', funding: 'debit' }} />
      </View>
      <View className="absolute bottom-[5%] left-0 w-[92%] -rotate-6">
        <CardArt card={{ kind: 'personal', funding: 'debit' }} />
      </View>
    </View>
  );
}
