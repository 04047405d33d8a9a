import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import type { ScreenProps } from '../../routes/types';
import { selectWalletCards } from '../../store/account/selectors';
import { selectWalletSetup } from '../../store/device/selectors';
import { CardWithStatus } from './CardWithStatus';

export function CardAddedScreen({ navigation, route }: ScreenProps<'CardAdded'>): ReactNode {
  const { t } = useTranslation();
  const cards = useAppSelector(selectWalletCards);
  const { isDefaultWallet, areNoticesAllowed } = useAppSelector(selectWalletSetup);
  const card = cards.find(({ cardId }) => cardId === route.params.cardId);
  useGoBackWhen(!card);
  if (!card) {
    return null;
  }

  const needsSetup = cards.length === 1 && !(isDefaultWallet && areNoticesAllowed);
  const footer = needsSetup ? (
    <Button label={t('common.continue')} onPress={() => navigation.replace('WalletSetup')} />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      <StatusMessage
        illustration={<CardWithStatus card={card} isAdded />}
        title={t('addCard.added.title')}
        body={t(card.isDefault ? 'addCard.added.defaultBody' : 'addCard.added.body')}
      />
    </Screen>
  );
}
