import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EligibleCard, WalletCard } from '../../core/api/types';
import { describeCard } from '../../i18n/cardText';
import { Badge, type BadgeProps } from '../Badge';
import { RadioRow } from '../RadioRow';
import { CardBackground } from './CardBackground';

interface CardOptionProps {
  card: EligibleCard | WalletCard;
  isSelected: boolean;
  onSelect: () => unknown;
  /** Disables the option and says why. */
  disabledBadge?: BadgeProps;
}

export function CardOption({
  card,
  isSelected,
  onSelect,
  disabledBadge,
}: CardOptionProps): ReactNode {
  const { t } = useTranslation();
  const { last4, expiry } = card;
  return (
    <RadioRow
      label={describeCard(t, card, disabledBadge?.label)}
      title={t(`card.networkProduct.${card.funding}`, {
        network: t(`card.network.${card.network}`),
      })}
      subtitle={
        disabledBadge
          ? t('card.maskedNumber', { last4 })
          : t('card.numberAndExpiry', { last4, expiry })
      }
      leading={
        <View className="aspect-card w-[52px] overflow-hidden rounded-md">
          <CardBackground card={card} />
        </View>
      }
      detail={disabledBadge && <Badge {...disabledBadge} />}
      isChecked={isSelected}
      isDisabled={disabledBadge !== undefined}
      onPress={onSelect}
    />
  );
}
