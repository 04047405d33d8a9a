import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../components/Header';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { summarizeFailure } from '../../i18n/failureText';
import { recoverPin } from '../../store/auth/sessionThunks';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  async function handleForgotPin(): Promise<void> {
    const result = await dispatch(recoverPin());
    if (result !== 'signedIn' && result !== 'cancelled') {
      showToast('error', summarizeFailure(t, result));
    }
  }

  return (
    <Screen header={<BrandHeader />}>
      <PinPrompt
        biometricsTitle={t('unlock.biometricsTitle')}
        footer={<TextButton label={t('unlock.forgotPin')} onPress={handleForgotPin} />}
      />
    </Screen>
  );
}
