import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWalletRefresh } from '../../hooks/useWalletRefresh';
import { selectWalletCards } from '../../store/account/selectors';
import { CardCarousel } from './CardCarousel';
import { CardPlaceholder } from './CardPlaceholder';
import { PaymentControls } from './PaymentControls';
import { RecentPayments } from './RecentPayments';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cards = useAppSelector(selectWalletCards);
  const refreshWallet = useWalletRefresh();
  const addCardProps = {
    icon: 'plus',
    label: t('addCard.title'),
    onPress: () => navigation.navigate('AddCard'),
  } as const;

  if (cards.length === 0) {
    return (
      <Screen
        header={<TabHeader title={t('dashboard.title')} />}
        footer={<Button {...addCardProps} />}
        onRefresh={refreshWallet}
      >
        <StatusMessage
          illustration={<CardPlaceholder />}
          title={t('dashboard.empty.title')}
          body={t('dashboard.empty.body')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('dashboard.title')}
          action={<IconButton isFilled {...addCardProps} />}
        />
      }
      onRefresh={refreshWallet}
    >
      <CardCarousel cards={cards} />
      <PaymentControls />
      <RecentPayments />
    </Screen>
  );
}
