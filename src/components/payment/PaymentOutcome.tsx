import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryEntry, PaymentDetails } from '../../core/payment/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { TONE_COLORS, TONE_SURFACE_CLASSES } from '../../styles/theme';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { ScaleIn } from '../ScaleIn';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Amount } from './Amount';
import { STATUS_APPEARANCE } from './statusAppearance';

interface PaymentOutcomeProps {
  status: HistoryEntry['status'];
  payment: PaymentDetails | null;
  explanation: string | null;
  /** Shows progress in place of a warning. */
  isPending?: boolean;
  children?: ReactNode;
}

export function PaymentOutcome({
  status,
  payment,
  explanation,
  isPending = false,
  children,
}: PaymentOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { icon, tone } = STATUS_APPEARANCE[status];
  const title = t(`receipt.title.${payment?.type ?? 'purchase'}.${status}`);
  // On iOS, a second announcement would interrupt the first.
  useAnnouncement(explanation === null ? title : `${title}. ${explanation}`);

  // Not centered, so that the amount stays where it is when the result arrives.
  return (
    <View className={isCompact ? 'gap-3' : 'gap-6 pt-14'}>
      <View className={clsx('items-center', isCompact ? 'gap-0.5' : 'gap-2')}>
        <ScaleIn key={status}>
          <View
            className={clsx(
              'mb-2 items-center justify-center rounded-full',
              isCompact ? 'h-14 w-14' : 'h-24 w-24',
              TONE_SURFACE_CLASSES[isPending ? 'neutral' : tone],
            )}
          >
            {isPending ? (
              <Spinner size={isCompact ? 'small' : 'large'} />
            ) : (
              <Icon name={icon} size={isCompact ? 32 : 52} color={TONE_COLORS[tone]} />
            )}
          </View>
        </ScaleIn>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {payment && <Amount payment={payment} />}
        {payment?.merchantName ? (
          <Text color="foreground-muted" className="self-stretch text-center">
            {payment.merchantName}
          </Text>
        ) : null}
      </View>
      <View className="gap-3">
        {explanation !== null && !isPending && (
          <Banner
            tone={tone}
            icon="information-outline"
            message={explanation}
            isAnnounced={false}
          />
        )}
        {children}
        {isPending && (
          <Text variant="small" color="foreground-muted" className="px-4 text-center">
            {explanation}
          </Text>
        )}
      </View>
    </View>
  );
}
