import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { PaymentOutcome } from '../../components/payment/PaymentOutcome';
import { PaymentReceipt } from '../../components/payment/PaymentReceipt';
import { Screen } from '../../components/Screen';
import { ValueRow } from '../../components/ValueRow';
import type { WalletCard } from '../../core/api/types';
import type { HistoryEntry, TapDecline, TapDeclineReason } from '../../core/payment/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { formatCardName, formatMaskedCard } from '../../i18n/cardText';
import { selectHistoryEntry } from '../../store/payment/selectors';
import { CardSwitcher } from './CardSwitcher';

const CARD_SPECIFIC_REASONS: TapDeclineReason[] = ['cardSuspended', 'noKeys', 'terminalDeclined'];

function useResultHaptics(status: HistoryEntry['status'] | undefined): void {
  const { haptics } = usePlatform();
  useEffect(() => {
    if (status === 'approved' || status === 'declined') {
      haptics.play(status === 'approved' ? 'success' : 'error');
    }
  }, [haptics, status]);
}

export function ResultStep({
  entryId,
  onClose,
}: {
  entryId: string;
  onClose: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const entry = useAppSelector((state) => selectHistoryEntry(state, entryId));
  useResultHaptics(entry?.status);
  return (
    <Screen footer={<Button label={t('common.done')} onPress={onClose} />}>
      {entry && <PaymentReceipt entry={entry} />}
    </Screen>
  );
}

export function DeclinedStep({
  decline,
  onClose,
}: {
  decline: TapDecline;
  onClose: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  useResultHaptics('declined');

  function handleSwitched(card: WalletCard): void {
    showToast('success', t('pay.switched', { card: formatCardName(t, card) }));
    onClose();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          {CARD_SPECIFIC_REASONS.includes(decline.reason) && (
            <CardSwitcher onSwitched={handleSwitched} />
          )}
        </>
      }
    >
      <PaymentOutcome
        status="declined"
        payment={decline.payment}
        explanation={t(`payment.tapDecline.${decline.reason}`)}
      >
        {decline.card && (
          <Panel>
            <ValueRow label={t('receipt.card')} value={formatMaskedCard(t, decline.card)} />
          </Panel>
        )}
      </PaymentOutcome>
    </Screen>
  );
}
