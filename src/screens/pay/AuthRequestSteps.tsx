import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CloseHeader } from '../../components/Header';
import { Amount } from '../../components/payment/Amount';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { Screen } from '../../components/Screen';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import type { AuthRequest } from '../../core/payment/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { formatCardName } from '../../i18n/cardText';
import { describeRequestReason, summarizePayment } from '../../i18n/paymentText';
import { selectLimits } from '../../store/account/selectors';
import { confirmTap } from '../../store/payment/thunks';

export interface AuthRequestStepProps {
  request: AuthRequest;
  onClose: () => unknown;
}

function useRequestReason(request: AuthRequest): string {
  const { t } = useTranslation();
  const limits = useAppSelector(selectLimits);
  return limits ? describeRequestReason(t, request, limits) : '';
}

function RequestSummary({ request }: { request: AuthRequest }): ReactNode {
  const { t } = useTranslation();
  const { payment, card } = request;
  const merchant = payment.merchantName ?? t(`payment.unknownMerchant.${payment.type}`);
  return (
    <View accessible className="gap-1">
      <Text variant="small" color="foreground-muted" className="text-center">
        {`${merchant} · ${formatCardName(t, card)}`}
      </Text>
      <Amount payment={payment} />
    </View>
  );
}

export function UnlockPhoneStep({ request, onClose }: AuthRequestStepProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = usePlatform();
  const reason = useRequestReason(request);
  return (
    <Screen
      header={<CloseHeader onClose={onClose} />}
      footer={
        <Button
          icon="lock-open-outline"
          label={t('pay.unlockPhone')}
          onPress={() => systemUi.requestPhoneUnlock()}
        />
      }
    >
      <StatusMessage
        illustration={<StatusIcon icon="cellphone-lock" tone="warning" />}
        title={t('payment.requestTitle.unlock')}
        body={reason}
      >
        <View className="rounded-panel bg-surface px-3 py-5">
          <RequestSummary request={request} />
        </View>
      </StatusMessage>
    </Screen>
  );
}

export function EnterPinStep({ request, onClose }: AuthRequestStepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact } = useLayout();
  const reason = useRequestReason(request);
  const paymentSummary = summarizePayment(t, request.payment);
  return (
    <Screen header={<CloseHeader onClose={onClose} />}>
      {/* The key discards digits typed for another payment. */}
      <PinPrompt
        key={paymentSummary}
        summary={
          <View className={clsx('self-stretch', !isCompact && 'pb-3')}>
            <RequestSummary request={request} />
          </View>
        }
        reason={reason}
        biometricsTitle={t('pay.biometricsTitle', { summary: paymentSummary })}
        onPassed={() => dispatch(confirmTap(request.payment))}
      />
    </Screen>
  );
}
