import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PayButton } from '../../components/payment/PayButton';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBiometryIcon } from '../../hooks/useBiometryIcon';
import { usePreAuthSeconds } from '../../hooks/usePreAuthSeconds';
import { selectAreBiometricsEnabled } from '../../store/auth/selectors';
import { selectIsOnline } from '../../store/device/selectors';
import { selectTapReadiness } from '../../store/payment/selectors';
import { cancelConfirmation } from '../../store/payment/thunks';
import { selectPaymentMode } from '../../store/preferences/selectors';
import { CountdownPanel } from './CountdownPanel';
import { READINESS_APPEARANCE } from './readiness';
import { ReadinessPanel } from './ReadinessPanel';

export function PaymentControls(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { os } = usePlatform();
  const readiness = useAppSelector(selectTapReadiness);
  const paymentMode = useAppSelector(selectPaymentMode);
  const isOnline = useAppSelector(selectIsOnline);
  const areBiometricsEnabled = useAppSelector(selectAreBiometricsEnabled);
  const biometryIcon = useBiometryIcon();
  const secondsLeft = usePreAuthSeconds();
  const isConfirmed = secondsLeft !== null;
  const { isBlocking } = READINESS_APPEARANCE[readiness];

  return (
    <>
      {isConfirmed && !isBlocking ? (
        <CountdownPanel secondsLeft={secondsLeft} />
      ) : (
        <ReadinessPanel readiness={readiness} />
      )}
      {!isBlocking && <PayButton />}
      {isConfirmed && (
        <Button
          variant="secondary"
          label={t('dashboard.cancelConfirmation')}
          onPress={() => dispatch(cancelConfirmation())}
        />
      )}
      {!isConfirmed && !isBlocking && paymentMode === 'quick' && (
        <Button
          variant={os === 'ios' ? 'secondary' : 'primary'}
          icon={areBiometricsEnabled && biometryIcon ? biometryIcon : 'shield-check-outline'}
          label={t('dashboard.confirmPayment')}
          onPress={() => navigation.navigate('Verify', { purpose: 'confirmPayment' })}
        />
      )}
      {!isOnline && !isBlocking && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('dashboard.offline')} />
      )}
    </>
  );
}
