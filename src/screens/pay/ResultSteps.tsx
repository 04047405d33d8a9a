import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { PaymentOutcome } from '../../components/payment/PaymentOutcome';
import { PaymentReceipt } from '../../components/payment/PaymentReceipt';
import { Screen } from '../../components/Screen';
import { SupportButton } from '../../components/SupportButton';
import { ValueRow } from '../../components/ValueRow';
import type { WalletCard } from '../../core/api/types';
import type { HistoryEntry, TapDecline, TapDeclineReason } from '../../core/payment/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { formatCardName, formatMaskedCard } from '../../i18n/cardText';
import { refersToSupport } from '../../i18n/paymentText';
import { selectHasOtherActiveCard } from '../../store/account/selectors';
import { selectHistoryEntry } from '../../store/payment/selectors';
import { CardSwitcher } from './CardSwitcher';

const CARD_SPECIFIC_REASONS: TapDeclineReason[] = ['cardSuspended', 'noKeys', 'terminalDeclined'];

interface StepProps {
  onClose: () => unknown;
}

function useResultHaptics(status: HistoryEntry['status'] | undefined): void {
  const { haptics } = usePlatform();
  useEffect(() => {
    if (status === 'approved' || status === 'declined') {
      haptics.play(status === 'approved' ? 'success' : 'error');
    }
  }, [haptics, status]);
}

/** `declinedCardId` is set if another card could pay in its place. */
function ResultActions({
  declinedCardId,
  onClose,
}: StepProps & { declinedCardId?: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const canSwitchCard = useAppSelector(
    (state) => declinedCardId !== undefined && selectHasOtherActiveCard(state, declinedCardId),
  );

  function handleSwitched(card: WalletCard): void {
    showToast('success', t('pay.switched', { card: formatCardName(t, card) }));
    onClose();
  }

  return (
    <>
      {canSwitchCard && (
        <CardSwitcher
          variant="primary"
          currentCardId={declinedCardId}
          onSwitched={handleSwitched}
        />
      )}
      <Button
        variant={canSwitchCard ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={onClose}
      />
    </>
  );
}

export function ResultStep({ entryId, onClose }: StepProps & { entryId: string }): ReactNode {
  const entry = useAppSelector((state) => selectHistoryEntry(state, entryId));
  const isCardDeclined = entry?.status === 'declined' && entry.declineReason !== 'device_inactive';
  useResultHaptics(entry?.status);

  return (
    <Screen
      footer={
        <ResultActions
          declinedCardId={isCardDeclined ? entry.card.id : undefined}
          onClose={onClose}
        />
      }
    >
      {entry && <PaymentReceipt entry={entry} isLive />}
      {entry && refersToSupport(entry) && <SupportButton variant="secondary" />}
    </Screen>
  );
}

export function DeclinedStep({ decline, onClose }: StepProps & { decline: TapDecline }): ReactNode {
  const { t } = useTranslation();
  const declinedCardId = CARD_SPECIFIC_REASONS.includes(decline.reason)
    ? decline.card?.id
    : undefined;
  useResultHaptics('declined');

  return (
    <Screen footer={<ResultActions declinedCardId={declinedCardId} onClose={onClose} />}>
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
