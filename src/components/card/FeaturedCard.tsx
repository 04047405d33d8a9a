import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EligibleCard, WalletCard } from '../../core/api/types';
import { useLayout } from '../../hooks/useLayout';
import { describeCard } from '../../i18n/cardText';
import { ScaledCardArt } from './ScaledCardArt';

/** The card that a step of a flow is about, narrower than the screen. */
export function FeaturedCard({ card }: { card: EligibleCard | WalletCard }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View accessible role="img" aria-label={describeCard(t, card)} className="self-center">
      <ScaledCardArt card={card} width={isCompact ? 224 : 320} />
    </View>
  );
}
