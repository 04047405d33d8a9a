import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '../../components/Button';
import { CardOption } from '../../components/card/CardOption';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { WalletCard } from '../../core/api/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectHasOtherActiveCard, selectWalletCards } from '../../store/account/selectors';
import { chooseNextPaymentCard } from '../../store/payment/thunks';

interface CardSwitcherProps {
  currentCardId: string | undefined;
  variant: ButtonVariant;
  onSwitched?: (card: WalletCard) => void;
}

/** The "Use another card" button and its sheet. Renders nothing if no other card is active. */
export function CardSwitcher({ currentCardId, variant, onSwitched }: CardSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cards = useAppSelector(selectWalletCards);
  const hasOtherCard = useAppSelector((state) => selectHasOtherActiveCard(state, currentCardId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!hasOtherCard) {
    return null;
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function selectCard(card: WalletCard): void {
    closeSheet();
    if (card.id !== currentCardId) {
      dispatch(chooseNextPaymentCard(card.id));
      onSwitched?.(card);
    }
  }

  return (
    <View>
      <Button
        variant={variant}
        label={t('pay.useAnotherCard')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet label={t('pay.payWith')} isVisible={isSheetVisible} onClose={closeSheet}>
        <View className="px-4 pb-2">
          <Text role="heading" variant="heading">
            {t('pay.payWith')}
          </Text>
          <Text variant="small" color="foreground-muted">
            {t('pay.payWithHint')}
          </Text>
        </View>
        <Panel>
          {cards.map((card) => (
            <CardOption
              key={card.id}
              card={card}
              isSelected={card.id === currentCardId}
              disabledBadge={
                card.status === 'active' ? undefined : { label: t(`card.status.${card.status}`) }
              }
              onSelect={() => selectCard(card)}
            />
          ))}
        </Panel>
        <View className="px-4 pt-2">
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </View>
      </Sheet>
    </View>
  );
}
