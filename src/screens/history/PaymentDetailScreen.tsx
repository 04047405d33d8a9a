import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/Header';
import { PaymentReceipt } from '../../components/payment/PaymentReceipt';
import { Screen } from '../../components/Screen';
import { SupportButton } from '../../components/SupportButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import type { ScreenProps } from '../../routes/types';
import { selectHistoryEntry } from '../../store/payment/selectors';

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactNode {
  const { t } = useTranslation();
  const entry = useAppSelector((state) => selectHistoryEntry(state, route.params.entryId));
  useGoBackWhen(!entry);
  return (
    <Screen header={<BackHeader title={t('history.detailTitle')} />}>
      {entry && <PaymentReceipt entry={entry} />}
      <SupportButton variant="secondary" />
    </Screen>
  );
}
