import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseHeader } from '../../components/Header';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { Screen } from '../../components/Screen';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { ScreenProps, VerifyPurpose } from '../../routes/types';
import { enableBiometrics } from '../../store/auth/pinThunks';
import { confirmNextPayment } from '../../store/payment/thunks';
import { setPaymentMode } from '../../store/preferences/thunks';
import type { AppThunk } from '../../store/types';

const THUNKS: Record<VerifyPurpose, () => AppThunk<Promise<void> | void>> = {
  confirmPayment: confirmNextPayment,
  enableQuickMode: () => setPaymentMode('quick'),
  enableBiometrics,
};

/** Verifies the user, performs the action that needed it and closes. */
export function VerifyScreen({ navigation, route }: ScreenProps<'Verify'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const { purpose } = route.params;

  async function handlePassed(): Promise<void> {
    // The user may have closed the screen while the PIN was being hashed.
    if (!navigation.isFocused()) {
      return;
    }
    await dispatch(THUNKS[purpose]());
    haptics.play('success');
    navigation.goBack();
  }

  return (
    <Screen header={<CloseHeader onClose={() => navigation.goBack()} />}>
      <PinPrompt
        reason={t(`pin.reason.${purpose}`)}
        biometricsTitle={purpose === 'confirmPayment' ? t('dashboard.confirmPayment') : undefined}
        onPassed={handlePassed}
      />
    </Screen>
  );
}
