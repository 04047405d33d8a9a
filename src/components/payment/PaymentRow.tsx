import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryEntry } from '../../core/payment/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { formatSignedAmount } from '../../i18n/amountText';
import { formatCardName } from '../../i18n/cardText';
import { joinPhrases } from '../../i18n/lineBreaks';
import { TONE_COLORS } from '../../styles/theme';
import { IconTile } from '../IconTile';
import { PressableRow } from '../Row';
import { Text } from '../Text';
import { STATUS_APPEARANCE } from './statusAppearance';

// A longer amount leaves too little width for the merchant's name on a 320-point screen.
const MAX_INLINE_AMOUNT_LENGTH = 12;

function MerchantTile({ entry }: { entry: HistoryEntry }): ReactNode {
  const [initial] = Array.from(entry.merchantName ?? '');
  if (entry.type === 'refund') {
    return <IconTile icon="arrow-u-left-top" tone="success" />;
  }
  if (initial === undefined) {
    return <IconTile icon="contactless-payment" />;
  }
  return (
    <View className="h-10 w-10 items-center justify-center rounded-tile bg-surface-muted">
      <Text variant="bodyBold" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

export function PaymentRow({
  entry,
  timeLabel,
}: {
  entry: HistoryEntry;
  timeLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasLargeText, isCompact } = useLayout();
  const title = entry.merchantName ?? t(`payment.unknownMerchant.${entry.type}`);
  const amount = formatSignedAmount(t, entry);
  const status = t(`payment.status.${entry.status}`);
  const isVoid = entry.status === 'declined' || entry.status === 'reversed';
  const isStacked = hasLargeText || (isCompact && amount.length > MAX_INLINE_AMOUNT_LENGTH);
  const details = [
    timeLabel,
    formatCardName(t, entry.card),
    ...(entry.type === 'refund' ? [t('receipt.refund')] : []),
    ...(entry.isAbroad ? [t('receipt.abroad')] : []),
  ];

  return (
    <PressableRow
      label={[title, amount, status, ...details].join(', ')}
      title={title}
      subtitle={joinPhrases(details)}
      isStacked={isStacked}
      leading={<MerchantTile entry={entry} />}
      detail={
        <View
          className={
            isStacked ? 'flex-row flex-wrap items-center gap-x-2 self-stretch' : 'items-end gap-0.5'
          }
        >
          <Text
            variant="smallBold"
            color={isVoid ? 'foreground-muted' : 'foreground'}
            className={clsx('shrink', isVoid && 'line-through')}
          >
            {amount}
          </Text>
          <Text variant="caption" color={TONE_COLORS[STATUS_APPEARANCE[entry.status].tone]}>
            {status}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('PaymentDetail', { entryId: entry.id })}
    />
  );
}
