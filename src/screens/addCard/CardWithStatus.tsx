import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeaturedCard } from '../../components/card/FeaturedCard';
import { Icon } from '../../components/Icon';
import { ScaleIn } from '../../components/ScaleIn';
import { Spinner } from '../../components/Spinner';
import type { EligibleCard, WalletCard } from '../../core/api/types';

interface CardWithStatusProps {
  card: EligibleCard | WalletCard;
  isAdded: boolean;
}

export function CardWithStatus({ card, isAdded }: CardWithStatusProps): ReactNode {
  return (
    <View className="w-full items-center">
      <FeaturedCard card={card} />
      <View className="-mt-3 rounded-full bg-background p-1.5">
        <ScaleIn>
          <View
            className={clsx(
              'h-14 w-14 items-center justify-center rounded-full',
              isAdded ? 'bg-success-surface' : 'bg-surface',
            )}
          >
            {isAdded ? <Icon name="check" size={32} color="success" /> : <Spinner />}
          </View>
        </ScaleIn>
      </View>
    </View>
  );
}
