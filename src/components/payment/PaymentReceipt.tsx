import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '../../core/payment/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatMaskedCard } from '../../i18n/cardText';
import { formatDateTime } from '../../i18n/dateText';
import { describePaymentStatus } from '../../i18n/paymentText';
import { selectIsOnline } from '../../store/device/selectors';
import { Panel } from '../Panel';
import { ValueRow } from '../ValueRow';
import { PaymentOutcome } from './PaymentOutcome';

interface PaymentReceiptProps {
  entry: HistoryEntry;
  /** The tap has just ended, so the bank's result is expected at any moment. */
  isLive?: boolean;
}

export function PaymentReceipt({ entry, isLive = false }: PaymentReceiptProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const isOnline = useAppSelector(selectIsOnline);
  const isPending = isLive && isOnline && entry.status === 'initiated';
  const explanation =
    entry.status === 'approved' ? null : describePaymentStatus(t, entry, isOnline);

  return (
    <PaymentOutcome
      status={entry.status}
      payment={entry}
      explanation={explanation}
      isPending={isPending}
    >
      <Panel>
        <ValueRow label={t('receipt.card')} value={formatMaskedCard(t, entry.card)} />
        <ValueRow
          label={t('receipt.time')}
          value={formatDateTime(t, entry.timeMs, clock.getTimeMs())}
        />
        {entry.isAbroad && <ValueRow label={t('receipt.location')} value={t('receipt.abroad')} />}
        <ValueRow
          label={t('receipt.confirmedWith')}
          value={t(`payment.authLevel.${entry.authLevel}`)}
        />
      </Panel>
    </PaymentOutcome>
  );
}
